import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogFailure } from '../../services/storage/storageError';
import type { IconName } from '../common/Icon';
import { MessagePanel } from '../common/MessagePanel';
import { PillButton } from '../common/PillButton';
import { ClearDataDialog } from '../settings/ClearDataDialog';

const failureIcons: Record<LogFailure, IconName> = {
  keystore_unavailable: 'key-alert-outline',
  key_lost: 'key-remove',
  file_error: 'database-alert-outline',
};

interface LogFailurePanelProps {
  failure: LogFailure;
  onRetry: () => Promise<void>;
}

export function LogFailurePanel({ failure, onRetry }: LogFailurePanelProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const closeDialog = (): void => setIsConfirmingReset(false);
  return (
    <>
      <MessagePanel
        icon={failureIcons[failure]}
        tone="warning"
        title={t(`validations.failures.${failure}.title`)}
        body={t(`validations.failures.${failure}.body`)}
      />
      {failure !== 'key_lost' && <PillButton label={t('common.tryAgain')} onPress={onRetry} />}
      <PillButton
        variant={failure === 'key_lost' ? 'solid' : 'text'}
        label={t('validations.reset.action')}
        onPress={() => setIsConfirmingReset(true)}
      />
      {isConfirmingReset && (
        <ClearDataDialog
          title={t('validations.reset.title')}
          message={t('validations.reset.message')}
          confirmLabel={t('validations.reset.confirm')}
          onCleared={closeDialog}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
