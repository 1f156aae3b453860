import { base64 } from '@scure/base';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApprovedAnswer } from '../../services/answer/answerPayload';
import { formatLocator } from '../../services/validations/locator';
import { LabelledValue } from '../common/LabelledValue';
import { RowCard } from '../common/RowCard';
import { ThemedText } from '../common/ThemedText';
import { formatClaimResult } from './claimText';

type FieldName = keyof ApprovedAnswer;

function countBytes(encoded = ''): number {
  return base64.decode(encoded).length;
}

function formatField(t: TFunction, answer: ApprovedAnswer, name: FieldName): string {
  switch (name) {
    case 'version':
    case 'requestId':
    case 'nonce':
    case 'evaluatedOn':
      return String(answer[name]);
    case 'locator':
      return formatLocator(answer.locator);
    case 'outcome':
    case 'passiveAuth':
    case 'chipAuthenticity':
      return t(`verify.details.values.${answer[name]}`);
    case 'documentExpired':
      return t(answer.documentExpired ? 'common.yes' : 'common.no');
    case 'claims':
      return answer.claims.map((claim) => formatClaimResult(t, claim)).join('\n');
    case 'sod':
    case 'activeAuthSignature':
      return t('verify.details.bytes', { size: countBytes(answer[name]) });
    case 'dataGroups':
      return Object.entries(answer.dataGroups ?? {})
        .map(([number, file]) => t('verify.details.dataGroup', { number, size: countBytes(file) }))
        .join('\n');
  }
}

/** One row per field of `answer` itself, so that nothing can be sent without being listed. */
export function PayloadFields({ answer }: { answer: ApprovedAnswer }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowCard>
      {(Object.keys(answer) as FieldName[]).map((name) => (
        <View key={name} className="gap-1 px-4 py-3">
          <LabelledValue
            label={t(`verify.details.fields.${name}`)}
            value={formatField(t, answer, name)}
          />
          {(name === 'sod' || name === 'dataGroups' || name === 'activeAuthSignature') && (
            <ThemedText variant="caption" color="body">
              {t(`verify.details.notes.${name}`)}
            </ThemedText>
          )}
        </View>
      ))}
    </RowCard>
  );
}
