import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InspectionPanel } from '../../components/chip/InspectionPanel';
import { DialogFrame } from '../../components/common/DialogFrame';
import { PillButton } from '../../components/common/PillButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useSaveRead } from '../../hooks/chip/useSaveRead';
import { useCaptureBlock } from '../../hooks/useCaptureBlock';
import { useChipStore } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ChipResultScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const flow = useChipStore((state) => state.flow);
  const { hasFailed, saveAndOpen, dismissFailure, leaveWithoutSaving } = useSaveRead();
  useCaptureBlock();

  return (
    <ScreenLayout
      title={t('chip.result.title')}
      headerButton={{ kind: 'close', onPress: navigation.goBack }}
      footer={<PillButton label={t('chip.result.save')} onPress={saveAndOpen} />}
    >
      {flow.phase === 'inspected' && <InspectionPanel {...flow} />}
      <DialogFrame
        isVisible={hasFailed}
        icon="content-save-alert-outline"
        tone="danger"
        title={t('chip.result.saveFailed.title')}
        message={t('chip.result.saveFailed.body')}
        onDismiss={dismissFailure}
      >
        <PillButton label={t('common.tryAgain')} onPress={saveAndOpen} />
        <PillButton
          variant="outlined"
          label={t('chip.result.saveFailed.leave')}
          onPress={leaveWithoutSaving}
        />
        <PillButton variant="text" label={t('common.cancel')} onPress={dismissFailure} />
      </DialogFrame>
    </ScreenLayout>
  );
}
