import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowCard } from '../../components/common/RowCard';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { SectionLabel } from '../../components/common/SectionLabel';
import { ThemedText } from '../../components/common/ThemedText';
import { AppLockSetting } from '../../components/settings/AppLockSetting';
import { ClearDataSetting } from '../../components/settings/ClearDataSetting';
import { useTrustListSummary } from '../../hooks/settings/useTrustListSummary';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const navigation = useAppNavigation();
  const trustList = useTrustListSummary();
  const trustListVersion = trustList.status === 'ready' ? trustList.value.version : '…';

  return (
    <ScreenLayout title={t('common.tabs.Settings')}>
      <SectionLabel>{t('settings.sections.data')}</SectionLabel>
      <AppLockSetting />
      <ClearDataSetting />
      <SectionLabel>{t('settings.sections.about')}</SectionLabel>
      <RowCard>
        <ListRow
          leading={<IconTile icon="earth" size={40} />}
          title={t('settings.trustList.title')}
          description={t('settings.trustList.summary', { version: trustListVersion })}
          onPress={() => navigation.navigate('TrustList')}
        />
        <ListRow
          leading={<IconTile icon="shield-account-outline" size={40} />}
          title={t('settings.privacy.title')}
          description={t('settings.privacy.description')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          leading={<IconTile icon="text-box-outline" size={40} />}
          title={t('settings.licences.title')}
          description={t('settings.licences.description')}
          onPress={() => navigation.navigate('Licences')}
        />
      </RowCard>
      <ThemedText variant="caption" className="pt-1 text-center">
        {t('settings.version', { version: device.getInfo().appVersion })}
      </ThemedText>
    </ScreenLayout>
  );
}
