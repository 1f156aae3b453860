import type { SectionProps } from './controls';

export function LogSection(_props: SectionProps): null {
  return null;
}
