import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InspectionPanel } from '../../components/chip/InspectionPanel';
import { Notice } from '../../components/common/Notice';
import { PillButton } from '../../components/common/PillButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useSaveRead } from '../../hooks/chip/useSaveRead';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCaptureBlock } from '../../hooks/useCaptureBlock';
import { useChipStore } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ChipResultScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const flow = useChipStore((state) => state.flow);
  const { hasFailed, saveAndOpen } = useSaveRead();
  useCaptureBlock();
  useAnnouncement(hasFailed ? t('chip.result.saveFailed.title') : undefined);

  return (
    <ScreenLayout
      title={t('chip.result.title')}
      headerButton={{ kind: 'close', onPress: navigation.goBack }}
      footer={
        <>
          {hasFailed && (
            <Notice
              tone="danger"
              title={t('chip.result.saveFailed.title')}
              message={t('chip.result.saveFailed.body')}
            />
          )}
          <PillButton label={t('chip.result.save')} onPress={saveAndOpen} />
          {hasFailed && (
            <PillButton
              variant="text"
              label={t('chip.result.saveFailed.leave')}
              onPress={navigation.goBack}
            />
          )}
        </>
      }
    >
      {flow.phase === 'inspected' && <InspectionPanel {...flow} />}
    </ScreenLayout>
  );
}
