import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/common/PillButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ResultPanel } from '../../components/verify/ResultPanel';
import { getResultName, retryLabelKeys } from '../../components/verify/resultViews';
import { useVerifyStore } from '../../hooks/useStores';
import { useVerifyStep } from '../../hooks/verify/useVerifyStep';
import { useResetStack } from '../../navigation/useResetStack';

export function VerifyResultScreen(): ReactElement | null {
  const { t } = useTranslation();
  const resetStack = useResetStack();
  const openLink = useVerifyStore((state) => state.openLink);
  const flow = useVerifyStep('finished');
  if (!flow) return null;

  const { link, row } = flow;
  const retryLabelKey = retryLabelKeys[getResultName(flow.outcome)];
  return (
    <ScreenLayout
      title={t('verify.result.title')}
      footer={
        <>
          {retryLabelKey && <PillButton label={t(retryLabelKey)} onPress={() => openLink(link)} />}
          <PillButton
            variant={retryLabelKey ? 'outlined' : 'solid'}
            label={t('common.done')}
            onPress={() => resetStack([], 'Home')}
          />
          {row && (
            <PillButton
              variant="text"
              label={t('common.viewInValidations')}
              onPress={() =>
                resetStack([{ name: 'ValidationDetail', params: { id: row.id } }], 'Validations')
              }
            />
          )}
        </>
      }
    >
      <ResultPanel flow={flow} />
    </ScreenLayout>
  );
}
