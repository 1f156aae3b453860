import type { SectionProps } from './controls';

export function FaceSection(_props: SectionProps): null {
  return null;
}
