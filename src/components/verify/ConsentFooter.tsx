import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasUnconfirmedWarning } from '../../store/verify/transitions';
import type { ConsentFlow } from '../../store/verify/verifyFlow';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { ThemedText } from '../common/ThemedText';

interface ConsentFooterProps {
  flow: ConsentFlow;
  onSend: () => Promise<void>;
  onCancel: () => Promise<void>;
}

function findMissingInput(flow: ConsentFlow): 'confirmFirst' | 'chooseFirst' | undefined {
  if (hasUnconfirmedWarning(flow)) return 'confirmFirst';
  return flow.evidence ? undefined : 'chooseFirst';
}

export function ConsentFooter({ flow, onSend, onCancel }: ConsentFooterProps): ReactElement {
  const { t } = useTranslation();
  const { submission } = flow;
  const missingInput = findMissingInput(flow);
  return (
    <>
      {submission && submission !== 'submitting' && (
        <Notice
          tone="danger"
          title={t(`verify.consent.failures.${submission}.title`)}
          message={t(`verify.consent.failures.${submission}.message`)}
        />
      )}
      {missingInput && (
        <ThemedText variant="caption" className="text-center">
          {t(`verify.consent.${missingInput}`)}
        </ThemedText>
      )}
      <PillButton
        label={t('verify.consent.send')}
        isDisabled={missingInput !== undefined}
        isBusy={submission === 'submitting'}
        onPress={onSend}
      />
      <PillButton
        variant="text"
        label={t('common.cancel')}
        isDisabled={submission === 'submitting'}
        onPress={onCancel}
      />
    </>
  );
}
