import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessagePanel } from '../../components/common/MessagePanel';
import { PillButton } from '../../components/common/PillButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { AppLockGate } from '../../components/privacy/AppLockGate';
import { LogFailurePanel } from '../../components/validations/LogFailurePanel';
import { LogList } from '../../components/validations/LogList';
import { useIsLocked } from '../../hooks/privacy/useIsLocked';
import { useStores, useValidationsStore } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { isLogEmpty } from '../../store/validations/validationsStore';

export function ValidationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLocked = useIsLocked();
  const { validations } = useStores();
  const { list, loadFirstPage } = useValidationsStore((state) => state);
  const hasList = list.status === 'ready' && !isLogEmpty(list);

  // Once loaded, the store follows the log by itself.
  useFocusEffect(
    useCallback(() => {
      if (validations.getState().list.status !== 'ready') void loadFirstPage();
    }, [validations, loadFirstPage]),
  );

  return (
    <ScreenLayout title={t('common.tabs.Validations')} isFullBleed={hasList && !isLocked}>
      <AppLockGate>
        {list.status === 'loading' && (
          <MessagePanel icon="spinner" title={t('validations.loading')} />
        )}
        {list.status === 'failed' && (
          <LogFailurePanel failure={list.failure} onRetry={loadFirstPage} />
        )}
        {isLogEmpty(list) && (
          <MessagePanel
            icon="clipboard-text-clock-outline"
            title={t('validations.empty.title')}
            body={t('validations.empty.body')}
          >
            <PillButton
              variant="text"
              label={t('validations.empty.action')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
            />
          </MessagePanel>
        )}
        {hasList && (
          <LogList
            entries={list.entries}
            onOpen={(id) => navigation.navigate('ValidationDetail', { id })}
          />
        )}
      </AppLockGate>
    </ScreenLayout>
  );
}
