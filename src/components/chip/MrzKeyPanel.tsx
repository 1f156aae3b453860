import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { KeyFormState } from '../../hooks/chip/useKeyForm';
import { PillButton } from '../common/PillButton';
import { KeyDateField } from './KeyDateField';
import { KeyIllustration } from './KeyIllustration';
import { KeyTextField, type MrzKeyField } from './KeyTextField';

interface MrzKeyPanelProps {
  form: KeyFormState;
  /** Puts the fields above the guide, so that all three can be checked without scrolling. */
  isReviewing: boolean;
  onScan: () => void;
}

export function MrzKeyPanel({ form, isReviewing, onScan }: MrzKeyPanelProps): ReactElement {
  const { t } = useTranslation();
  const { control, today, setFocus } = form;
  const { documentType } = form.values;
  const [focusedField, setFocusedField] = useState<MrzKeyField>('documentNumber');
  const guide = (
    <>
      <PillButton
        variant="outlined"
        icon="line-scan"
        label={t(`chip.key.scan.${documentType}`)}
        onPress={onScan}
      />
      <KeyIllustration documentType={documentType} highlight={focusedField} />
    </>
  );

  return (
    <>
      {!isReviewing && guide}
      <KeyTextField
        control={control}
        name="documentNumber"
        hint={t(`chip.key.documentNumberHint.${documentType}`)}
        onFocus={() => setFocusedField('documentNumber')}
        onSubmitEditing={() => setFocus('birthDate')}
      />
      <KeyDateField
        control={control}
        name="birthDate"
        today={today}
        onFocus={() => setFocusedField('birthDate')}
        onSubmitEditing={() => setFocus('expiryDate')}
      />
      <KeyDateField
        control={control}
        name="expiryDate"
        today={today}
        returnKeyType="done"
        // Closing the keyboard, not submitting, shows how the dates were understood.
        submitBehavior="blurAndSubmit"
        onFocus={() => setFocusedField('expiryDate')}
      />
      {isReviewing && guide}
      {documentType === 'national_id' && (
        <PillButton
          variant="text"
          label={t('chip.key.useCan')}
          onPress={() => form.selectIdCardKeyKind('can')}
        />
      )}
    </>
  );
}
