import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnprintableMessage } from '../../hooks/cover/useUnprintableMessage';
import {
  fillRecipient,
  getMaxRecipientLength,
  needsRecipient,
  normalizeWatermarkText,
} from '../../services/redaction/watermarkText';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { TextField } from '../common/TextField';

interface RecipientDialogProps {
  /** A watermark that still has its placeholder. */
  template: string;
  onConfirm: (watermarkText: string) => void;
  onDismiss: () => void;
}

export function RecipientDialog({
  template,
  onConfirm,
  onDismiss,
}: RecipientDialogProps): ReactElement {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const unprintableMessage = useUnprintableMessage(recipient);
  const maxLength = getMaxRecipientLength(template);
  const isMissing = normalizeWatermarkText(recipient) === '' || needsRecipient(recipient);
  const missingMessage = isSubmitted && isMissing ? t('cover.recipient.missing') : undefined;

  function submitRecipient(): void {
    setIsSubmitted(true);
    if (!isMissing && !unprintableMessage) onConfirm(fillRecipient(template, recipient));
  }

  return (
    <ConfirmDialog
      isVisible
      icon="account-edit-outline"
      title={t('cover.recipient.title')}
      message={t('cover.recipient.body')}
      confirmLabel={t('common.continue')}
      onConfirm={submitRecipient}
      onDismiss={onDismiss}
    >
      <View className="pb-2">
        <TextField
          autoFocus
          autoCapitalize="words"
          returnKeyType="done"
          label={t('cover.recipient.label')}
          placeholder={t('cover.recipient.placeholder')}
          counter={`${recipient.length}/${maxLength}`}
          maxLength={maxLength}
          error={unprintableMessage ?? missingMessage}
          // The dialog's host gets this a render late, so `value` would undo each keystroke briefly.
          defaultValue={recipient}
          onChangeText={setRecipient}
          onSubmitEditing={submitRecipient}
        />
      </View>
    </ConfirmDialog>
  );
}
