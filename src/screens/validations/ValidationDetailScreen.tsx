import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessagePanel } from '../../components/common/MessagePanel';
import { PillButton } from '../../components/common/PillButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { AppLockGate } from '../../components/privacy/AppLockGate';
import { DeleteEntryDialog } from '../../components/validations/DeleteEntryDialog';
import { LogFailurePanel } from '../../components/validations/LogFailurePanel';
import { ValidationDetails } from '../../components/validations/ValidationDetails';
import { useIsLocked } from '../../hooks/privacy/useIsLocked';
import { useServices } from '../../hooks/useServices';
import { useValidation } from '../../hooks/validations/useValidation';
import { useAppNavigation, useRouteParams } from '../../navigation/useAppNavigation';

export function ValidationDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useRouteParams<'ValidationDetail'>();
  const navigation = useAppNavigation();
  const { validationLog } = useServices();
  const [state, reloadValidation] = useValidation(id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const canDelete = !useIsLocked() && state.status === 'ready';
  const showList = (): void => navigation.popTo('Tabs', { screen: 'Validations' });

  const deleteButton = (
    <PillButton
      variant="outlined"
      tone="danger"
      icon="trash-can-outline"
      label={t('common.delete')}
      onPress={() => setIsConfirmingDeletion(true)}
    />
  );

  return (
    <ScreenLayout
      title={t('validations.detail.title')}
      headerButton={{ kind: 'back', onPress: navigation.goBack }}
      footer={canDelete && deleteButton}
    >
      <AppLockGate>
        {state.status === 'loading' && (
          <MessagePanel icon="spinner" title={t('validations.loading')} />
        )}
        {state.status === 'failed' && (
          <LogFailurePanel failure={state.failure} onRetry={reloadValidation} />
        )}
        {state.status === 'missing' && (
          <>
            <MessagePanel
              icon="file-hidden"
              title={t('validations.missing.title')}
              body={t('validations.missing.body')}
            />
            <PillButton label={t('validations.missing.action')} onPress={showList} />
          </>
        )}
        {state.status === 'ready' && <ValidationDetails validation={state.validation} />}
        {state.status === 'ready' && isConfirmingDeletion && (
          <DeleteEntryDialog
            title={t('validations.deletion.title')}
            message={t(
              `validations.deletion.${state.validation.status === 'pending' ? 'pendingMessage' : 'message'}`,
            )}
            onDelete={() => validationLog.deleteValidation(id).then(showList)}
            onDismiss={() => setIsConfirmingDeletion(false)}
          />
        )}
      </AppLockGate>
    </ScreenLayout>
  );
}
