import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DialogFrame, type DialogFrameProps } from './DialogFrame';
import { PillButton } from './PillButton';

interface ConfirmDialogProps extends Omit<DialogFrameProps, 'children'> {
  confirmLabel: string;
  /** Defaults to "Cancel". */
  dismissLabel?: string;
  onConfirm: () => unknown;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  confirmLabel,
  dismissLabel,
  onConfirm,
  children,
  ...frameProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogFrame {...frameProps}>
      {children ? <View className="mb-2 gap-2">{children}</View> : null}
      <PillButton
        label={confirmLabel}
        tone={frameProps.tone === 'danger' ? 'danger' : 'primary'}
        onPress={onConfirm}
      />
      <PillButton
        variant="text"
        label={dismissLabel ?? t('common.cancel')}
        onPress={frameProps.onDismiss}
      />
    </DialogFrame>
  );
}
