import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deliveryLimits } from '../../config/limits';
import { useServices } from '../../hooks/useServices';
import type { FinishedFlow, FlowOutcome } from '../../store/verify/verifyFlow';
import { LocatorCard } from '../common/LocatorCard';
import { MessagePanel } from '../common/MessagePanel';
import { Notice } from '../common/Notice';
import type { MessageView } from './messageView';
import { getResultName, isInProgress, resultViews } from './resultViews';

function getRetryNumber(outcome: FlowOutcome): number {
  return 'delivery' in outcome && outcome.delivery.status === 'retrying'
    ? outcome.delivery.retryNumber
    : 0;
}

export function ResultPanel({ flow }: { flow: FinishedFlow }): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const name = getResultName(flow.outcome);
  const { icon, tone }: MessageView = resultViews[name];

  useEffect(() => {
    if (tone === 'success' || tone === 'warning') feedback.playHaptic(tone);
    if (tone === 'danger') feedback.playHaptic('error');
  }, [feedback, tone]);

  return (
    <MessagePanel
      icon={icon}
      tone={tone}
      title={t(`verify.result.${name}.title`)}
      body={t(`verify.result.${name}.body`, {
        business: flow.request.businessName,
        retryNumber: getRetryNumber(flow.outcome),
        retryCount: deliveryLimits.retryDelaysMs.length,
      })}
    >
      {isInProgress(name) && <Notice tone="primary" message={t('verify.result.keepOpen')} />}
      {flow.hasLogFailed && name !== 'not_sent' && (
        <Notice tone="danger" message={t('verify.result.logFailed')} />
      )}
      {flow.row && <LocatorCard locator={flow.row.locator} hint={t('verify.result.locatorHint')} />}
    </MessagePanel>
  );
}
