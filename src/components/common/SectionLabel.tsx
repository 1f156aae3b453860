import type { ReactElement } from 'react';

import { ThemedText } from './ThemedText';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <ThemedText role="heading" variant="label" className="-mb-1 mt-1 px-1">
      {children}
    </ThemedText>
  );
}
