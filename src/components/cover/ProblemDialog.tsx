import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DialogFrame, type DialogFrameProps } from '../common/DialogFrame';
import { PillButton } from '../common/PillButton';

type ProblemDialogProps = Pick<DialogFrameProps, 'icon' | 'title' | 'message' | 'onDismiss'>;

/** Reports a failure over the screen, whose work stays as it is. */
export function ProblemDialog(props: ProblemDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogFrame isVisible tone="warning" {...props}>
      <PillButton label={t('common.close')} onPress={props.onDismiss} />
    </DialogFrame>
  );
}
