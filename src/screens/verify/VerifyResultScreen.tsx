import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/common/PillButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ResultPanel } from '../../components/verify/ResultPanel';
import { useVerifyStep } from '../../hooks/verify/useVerifyStep';
import { useResetStack } from '../../navigation/useResetStack';

export function VerifyResultScreen(): ReactElement | null {
  const { t } = useTranslation();
  const resetStack = useResetStack();
  const flow = useVerifyStep('finished');
  if (!flow) return null;

  const { row } = flow;
  return (
    <ScreenLayout
      title={t('verify.result.title')}
      footer={
        <>
          <PillButton label={t('common.done')} onPress={() => resetStack([], 'Home')} />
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
