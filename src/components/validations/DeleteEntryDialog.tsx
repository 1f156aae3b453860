import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../common/ConfirmDialog';
import { Notice } from '../common/Notice';

interface DeleteEntryDialogProps {
  title: string;
  message: string;
  dismissLabel?: string;
  /** The dialog stays open, with an error, when this rejects. */
  onDelete: () => Promise<void>;
  onDismiss: () => void;
}

export function DeleteEntryDialog({ onDelete, ...props }: DeleteEntryDialogProps): ReactElement {
  const { t } = useTranslation();
  // A link can open a request over this screen, and a dialog would stay on top of it.
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <ConfirmDialog
      {...props}
      isVisible={isFocused}
      icon="trash-can-outline"
      tone="danger"
      confirmLabel={t('validations.deletion.confirm')}
      onConfirm={() => onDelete().catch(() => setHasFailed(true))}
    >
      {hasFailed && <Notice tone="danger" message={t('validations.deletion.failed')} />}
    </ConfirmDialog>
  );
}
