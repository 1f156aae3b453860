import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/common/Notice';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { PayloadFields } from '../../components/verify/PayloadFields';
import { useCaptureBlock } from '../../hooks/useCaptureBlock';
import { useVerifyStep } from '../../hooks/verify/useVerifyStep';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { buildAnswer } from '../../services/answer/buildAnswer';

/** "See everything sent". */
export function AnswerDetailsScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const flow = useVerifyStep('consent');
  useCaptureBlock();
  if (!flow) return null;

  const { draft, evidence } = flow;
  const introduction = evidence
    ? t('verify.details.intro', {
        host: draft.request.callbackHost,
        evidence: t(`verify.consent.evidence.${evidence}`),
      })
    : t('verify.details.noChoice');
  return (
    <ScreenLayout
      title={t('verify.details.title')}
      headerButton={{ kind: 'back', onPress: navigation.goBack }}
    >
      <Notice tone="primary" message={introduction} />
      <PayloadFields answer={buildAnswer(draft, evidence ?? 'answers_only')} />
    </ScreenLayout>
  );
}
