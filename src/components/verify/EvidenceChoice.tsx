import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getProofAvailability,
  type AnswerDraft,
  type Evidence,
} from '../../services/answer/answerDraft';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { SectionLabel } from '../common/SectionLabel';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { ProofValues } from './ProofValues';

interface EvidenceOptionProps {
  title: string;
  description: string;
  isSelected: boolean;
  onSelect: () => void;
  children?: ReactNode;
}

function EvidenceOption({
  title,
  description,
  isSelected,
  onSelect,
  children,
}: EvidenceOptionProps): ReactElement {
  return (
    <Card className={`border-2 ${isSelected ? 'border-primary' : 'border-card'}`}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={onSelect}
        className="gap-2 px-3 py-2.5"
      >
        <View className="flex-row gap-3">
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'primary' : 'secondary'}
          />
          <View className="flex-1 gap-0.5">
            <ThemedText variant="rowTitle">{title}</ThemedText>
            <ThemedText variant="caption">{description}</ThemedText>
          </View>
        </View>
        {children}
      </Touchable>
    </Card>
  );
}

interface EvidenceChoiceProps {
  draft: AnswerDraft;
  evidence: Evidence | undefined;
  onChange: (evidence: Evidence) => void;
}

export function EvidenceChoice({ draft, evidence, onChange }: EvidenceChoiceProps): ReactElement {
  const { t } = useTranslation();
  const availability = getProofAvailability(draft);
  const label = t(`verify.consent.evidence.${availability === 'available' ? 'choose' : 'fixed'}`);
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <View role="radiogroup" aria-label={label} className="gap-2">
        <EvidenceOption
          title={t('verify.consent.evidence.answers_only')}
          description={t('verify.consent.evidence.answersOnlyHint')}
          isSelected={evidence === 'answers_only'}
          onSelect={() => onChange('answers_only')}
        />
        {availability === 'available' && (
          <EvidenceOption
            title={t('verify.consent.evidence.with_proof')}
            description={t('verify.consent.evidence.withProofHint')}
            isSelected={evidence === 'with_proof'}
            onSelect={() => onChange('with_proof')}
          >
            <ProofValues draft={draft} />
          </EvidenceOption>
        )}
      </View>
      {availability === 'would_reveal_declined' && (
        <Notice
          tone="primary"
          icon="eye-off-outline"
          message={t('verify.consent.evidence.would_reveal_declined')}
        />
      )}
    </>
  );
}
