import { useTranslation } from 'react-i18next';

import { findUnprintableCharacters } from '../../services/redaction/watermark';
import { useCoverStore } from '../useStores';

/** The error to show if the watermark's font lacks a character of `text`. */
export function useUnprintableMessage(text: string): string | undefined {
  const { t } = useTranslation();
  const font = useCoverStore((state) => state.watermarkFont);
  const characters = font ? findUnprintableCharacters(font, text).join(' ') : '';
  return characters ? t('cover.watermark.unprintable', { characters }) : undefined;
}
