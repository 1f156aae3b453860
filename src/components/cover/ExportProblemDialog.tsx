import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportStage } from '../../services/redaction/exportCopy';
import type { IconName } from '../common/Icon';
import { ProblemDialog } from './ProblemDialog';

const stageIcons: Record<ExportStage, IconName> = {
  file: 'file-alert-outline',
  log: 'database-alert-outline',
  share: 'share-off-outline',
};

interface ExportProblemDialogProps {
  stage: ExportStage;
  onDismiss: () => void;
}

export function ExportProblemDialog({ stage, onDismiss }: ExportProblemDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ProblemDialog
      icon={stageIcons[stage]}
      title={t(`cover.exportProblems.${stage}.title`)}
      message={t(`cover.exportProblems.${stage}.body`)}
      onDismiss={onDismiss}
    />
  );
}
