import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDocumentValues } from '../../hooks/chip/useDocumentValues';
import type { AnswerDraft } from '../../services/answer/answerDraft';
import { buildAnswer } from '../../services/answer/buildAnswer';
import { ThemedText } from '../common/ThemedText';

/** Everything that Answers with proof adds: each value of DG1, and the chip's signature. */
export function ProofValues({ draft }: { draft: AnswerDraft }): ReactElement {
  const { t } = useTranslation();
  const { mrz } = draft.document;
  const values = {
    // DG11 is never sent, so its longer name and full birth year are left out.
    ...useDocumentValues({ ...draft.document, additionalDetails: {} }),
    sex: t(`verify.consent.dg1.sexes.${mrz.sex}`),
    optionalData: mrz.optionalData.join(' · ').replace(/<+/g, ' '),
  };
  const lines = [
    t('verify.consent.dg1.holder', values),
    t('verify.consent.dg1.birth', values),
    t('verify.consent.dg1.document', values),
    t('verify.consent.dg1.expiry', values),
    values.optionalData && t('verify.consent.dg1.optionalData', values),
    buildAnswer(draft, 'with_proof').activeAuthSignature &&
      t('verify.consent.evidence.chipSignature'),
  ];

  return (
    <View className="gap-0.5 rounded-xl bg-inset px-3 py-2">
      {lines.filter(Boolean).map((line) => (
        <ThemedText key={line} variant="caption" color="body">
          {line}
        </ThemedText>
      ))}
    </View>
  );
}
