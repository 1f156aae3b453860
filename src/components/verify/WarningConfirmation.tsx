import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentWarning } from '../../services/answer/answerDraft';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

interface WarningConfirmationProps {
  warning: DocumentWarning;
  isConfirmed: boolean;
  onChange: (isConfirmed: boolean) => void;
}

export function WarningConfirmation({
  warning,
  isConfirmed,
  onChange,
}: WarningConfirmationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      title={t(`verify.consent.warnings.${warning}.title`)}
      message={t(`verify.consent.warnings.${warning}.message`)}
    >
      <Touchable
        role="checkbox"
        aria-checked={isConfirmed}
        onPress={() => onChange(!isConfirmed)}
        style={{ borderRadius: 12 }}
        className="min-h-12 flex-row items-center gap-2.5 rounded-xl bg-card px-3 py-2"
      >
        <Icon name={isConfirmed ? 'checkbox-marked' : 'checkbox-blank-outline'} />
        <ThemedText variant="bodyStrong" className="flex-1">
          {t(`verify.consent.warnings.${warning}.confirm`)}
        </ThemedText>
      </Touchable>
    </Notice>
  );
}
