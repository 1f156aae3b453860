import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { PillButton } from '../../components/common/PillButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SwitchRow } from '../../components/common/SwitchRow';
import { CopyPreview } from '../../components/cover/CopyPreview';
import { CopyWarnings } from '../../components/cover/CopyWarnings';
import { ExportProblemDialog } from '../../components/cover/ExportProblemDialog';
import { useCopyExport } from '../../hooks/cover/useCopyExport';
import { useCopyReview } from '../../hooks/cover/useCopyReview';
import { useFlattenedCopy } from '../../hooks/cover/useFlattenedCopy';
import { useCoverStore } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { exportFormats, type ExportFormat } from '../../services/redaction/exportCopy';
import { coverProgress } from './coverProgress';

export function CoverPreviewScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const retryDetection = useCoverStore((state) => state.retryDetection);
  const rendering = useFlattenedCopy();
  const { regions, uncheckedSides, exposingFields } = useCopyReview();
  const [format, setFormat] = useState<ExportFormat>('jpeg');
  const copy = rendering.status === 'ready' ? rendering.copy : undefined;
  const sharing = useCopyExport();
  const [isSelfChecked, setIsSelfChecked] = useState(false);
  const needsSelfCheck = uncheckedSides.length > 0;

  const footer =
    rendering.status === 'failed' ? (
      <PillButton label={t('common.tryAgain')} onPress={rendering.retry} />
    ) : (
      <View className="gap-3">
        <SegmentedControl
          label={t('cover.preview.format')}
          options={exportFormats.map((value) => ({
            value,
            label: t(`cover.preview.formats.${value}`),
          }))}
          value={format}
          onChange={setFormat}
        />
        <PillButton
          icon="share-variant"
          label={t('cover.preview.share')}
          isDisabled={!copy || (needsSelfCheck && !isSelfChecked)}
          onPress={() => copy && sharing.shareCopy(copy, format)}
        />
      </View>
    );

  return (
    <ScreenLayout
      title={t('cover.preview.title')}
      headerButton={{ kind: 'back', onPress: navigation.goBack }}
      steps={coverProgress.preview}
      footer={footer}
    >
      <CopyWarnings
        uncheckedSides={uncheckedSides}
        exposingFields={exposingFields}
        onRetry={retryDetection}
      />
      {needsSelfCheck && (
        <Card>
          <SwitchRow
            title={t('cover.preview.selfCheck')}
            isOn={isSelfChecked}
            onChange={setIsSelfChecked}
          />
        </Card>
      )}
      <CopyPreview rendering={rendering} />
      {copy &&
        (regions.some((region) => region.isHidden) ? (
          <Notice
            tone="primary"
            icon="shield-check-outline"
            title={t('cover.preview.check')}
            message={t('cover.preview.assurance')}
          />
        ) : (
          <Notice
            tone="warning"
            title={t('cover.warnings.nothingHidden.title')}
            message={t('cover.warnings.nothingHidden.body')}
          />
        ))}
      {sharing.failedStage && (
        <ExportProblemDialog stage={sharing.failedStage} onDismiss={sharing.dismissFailure} />
      )}
    </ScreenLayout>
  );
}
