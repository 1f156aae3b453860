import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { KeyFormState } from '../../hooks/chip/useKeyForm';
import { PillButton } from '../common/PillButton';
import { KeyDateField } from './KeyDateField';
import { KeyIllustration } from './KeyIllustration';
import { KeyTextField, type MrzKeyField } from './KeyTextField';

interface MrzKeyPanelProps {
  form: KeyFormState;
  onScan: () => void;
}

export function MrzKeyPanel({ form, onScan }: MrzKeyPanelProps): ReactElement {
  const { t } = useTranslation();
  const { control, today, setFocus } = form;
  const { documentType, scannedNumber } = form.values;
  const isScanned = scannedNumber !== '';
  const [focusedField, setFocusedField] = useState<MrzKeyField>('documentNumber');
  const scanButton = (
    <PillButton
      variant="outlined"
      icon="line-scan"
      label={isScanned ? t('chip.key.scanAgain') : t(`chip.key.scan.${documentType}`)}
      onPress={onScan}
    />
  );

  // After a scan the fields come first, so that all three can be checked without scrolling.
  return (
    <>
      {!isScanned && scanButton}
      {!isScanned && <KeyIllustration documentType={documentType} highlight={focusedField} />}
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
      {isScanned && scanButton}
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
