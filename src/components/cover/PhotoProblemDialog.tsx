import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { coverLimits } from '../../config/limits';
import type { ImportProblem } from '../../hooks/cover/usePhotoImport';
import type { IconName } from '../common/Icon';
import { ProblemDialog } from './ProblemDialog';

const problemIcons: Record<ImportProblem, IconName> = {
  empty: 'file-hidden',
  unreadable: 'image-broken-variant',
  tooManyBytes: 'image-size-select-large',
  tooManyPixels: 'image-size-select-large',
  unavailable: 'image-off-outline',
};

const limits = {
  megabytes: coverLimits.maxPhotoByteCount / 2 ** 20,
  megapixels: coverLimits.maxPhotoPixelCount / 1e6,
};

interface PhotoProblemDialogProps {
  problem: ImportProblem;
  hasAcceptedSide: boolean;
  onDismiss: () => void;
}

export function PhotoProblemDialog({
  problem,
  hasAcceptedSide,
  onDismiss,
}: PhotoProblemDialogProps): ReactElement {
  const { t } = useTranslation();
  const body = t(`cover.photoProblems.${problem}.body`, limits);
  return (
    <ProblemDialog
      icon={problemIcons[problem]}
      title={t(`cover.photoProblems.${problem}.title`)}
      message={hasAcceptedSide ? `${body} ${t('cover.photoProblems.workKept')}` : body}
      onDismiss={onDismiss}
    />
  );
}
