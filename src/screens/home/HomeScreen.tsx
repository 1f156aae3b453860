import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/common/Notice';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { SectionLabel } from '../../components/common/SectionLabel';
import { HomeAction } from '../../components/home/HomeAction';
import { HomeHero } from '../../components/home/HomeHero';
import { useStartChipRead } from '../../hooks/chip/useStartChipRead';
import { useStartCover } from '../../hooks/cover/useStartCover';
import { useHasChipReader } from '../../hooks/useHasChipReader';
import { useStartVerify } from '../../hooks/verify/useStartVerify';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const hasChipReader = useHasChipReader();
  const startVerify = useStartVerify();
  const startCover = useStartCover();
  const startChipRead = useStartChipRead();

  return (
    <ScreenLayout title={t('common.appName')}>
      <HomeHero />
      {!hasChipReader && (
        <Notice tone="primary" icon="cellphone-nfc-off" message={t('common.readerNote')} />
      )}
      <SectionLabel>{t('home.actionsTitle')}</SectionLabel>
      <HomeAction type="verify" onPress={startVerify} isDisabled={!hasChipReader} />
      <HomeAction type="cover" onPress={startCover} />
      <HomeAction type="read" onPress={startChipRead} isDisabled={!hasChipReader} />
    </ScreenLayout>
  );
}
