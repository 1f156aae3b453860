import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanFailurePanel } from '../../components/chip/ScanFailurePanel';
import { scanFailureViews } from '../../components/chip/scanFailureViews';
import { ScanProgressPanel } from '../../components/chip/ScanProgressPanel';
import { PillButton } from '../../components/common/PillButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useChipSteps } from '../../hooks/chip/useChipSteps';
import { useNfcRecheck } from '../../hooks/chip/useNfcRecheck';
import { useScanFeedback } from '../../hooks/chip/useScanFeedback';
import { useScanNavigation } from '../../hooks/chip/useScanNavigation';
import { useServices } from '../../hooks/useServices';
import { useChipStore } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ChipScanScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { chipReader, device } = useServices();
  const { platform } = device.getInfo();
  const steps = useChipSteps('scan');
  const flow = useChipStore((state) => state.flow);
  const retryScan = useChipStore((state) => state.retryScan);
  const failure = flow.phase === 'interrupted' ? flow.failure : undefined;
  const remedy = failure && scanFailureViews[failure].remedy;

  useScanFeedback(flow);
  useScanNavigation(flow);
  useNfcRecheck(failure === 'nfc_disabled', retryScan);

  const remedyButtons = {
    retry: { label: t('common.tryAgain'), onPress: retryScan },
    open_nfc_settings: {
      label: t('chip.scan.openNfcSettings'),
      onPress: () => chipReader.openNfcSettings(),
    },
    change_document: { label: t('chip.scan.tryAnother'), onPress: navigation.goBack },
  };

  return (
    <ScreenLayout
      title={t('chip.scan.title')}
      headerButton={{ kind: 'back', onPress: navigation.goBack }}
      steps={steps}
      footer={
        <>
          {remedy && <PillButton {...remedyButtons[remedy]} />}
          {remedy !== 'change_document' && (
            <PillButton
              variant={remedy ? 'text' : 'outlined'}
              label={t('common.cancel')}
              onPress={navigation.goBack}
            />
          )}
        </>
      }
    >
      {flow.phase === 'scanning' && <ScanProgressPanel {...flow} platform={platform} />}
      {flow.phase === 'interrupted' && <ScanFailurePanel {...flow} platform={platform} />}
      {flow.phase === 'inspected' && (
        <ScanProgressPanel
          stage="checking"
          fraction={1}
          documentType={flow.documentType}
          platform={platform}
        />
      )}
    </ScreenLayout>
  );
}
