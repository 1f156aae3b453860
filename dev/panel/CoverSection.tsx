import type { SectionProps } from './controls';

export function CoverSection(_props: SectionProps): null {
  return null;
}
