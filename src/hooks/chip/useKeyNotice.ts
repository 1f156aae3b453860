import { useTranslation } from 'react-i18next';

import { getKeyKind, type KeyForm } from '../../services/chip-key/keyForm';
import { useAnnouncement } from '../useAnnouncement';
import { useChipStore } from '../useStores';

interface KeyNotice {
  tone: 'danger' | 'success';
  title?: string;
  message: string;
}

/** Why the holder is back on Chip key entry, as long as the fields that it concerns are shown. */
export function useKeyNotice(form: KeyForm): KeyNotice | undefined {
  const { t } = useTranslation();
  const rejection = useChipStore(({ flow }) =>
    flow.phase === 'entering_key' ? flow.rejection : undefined,
  );
  const usesCan = getKeyKind(form) === 'can';
  let notice: KeyNotice | undefined;
  if (rejection && usesCan === (rejection === 'wrong_can')) {
    notice = {
      tone: 'danger',
      title: t(`chip.key.rejections.${rejection}.title`),
      message: t(`chip.key.rejections.${rejection}.body`),
    };
  } else if (form.scannedNumber && !usesCan) {
    notice = { tone: 'success', message: t('chip.key.scanned') };
  }
  useAnnouncement(notice?.title ?? notice?.message);
  return notice;
}
