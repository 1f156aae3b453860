import type { SectionProps } from './controls';

export function ChipSection(_props: SectionProps): null {
  return null;
}
