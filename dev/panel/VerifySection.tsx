import type { SectionProps } from './controls';

export function VerifySection(_props: SectionProps): null {
  return null;
}
