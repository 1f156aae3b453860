import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDateText } from '../../hooks/chip/useDateText';
import { encodeKeyDate, formatTypedDate, readTypedDate } from '../../services/chip-key/typedDate';
import { isDocumentExpired, type CalendarDate } from '../../services/document/mrzDates';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { KeyTextField, type KeyTextFieldProps } from './KeyTextField';

interface KeyDateFieldProps extends KeyTextFieldProps {
  name: 'birthDate' | 'expiryDate';
  today: CalendarDate;
}

/** Says how the text was understood, and offers the other reading when it has two. */
export function KeyDateField({ today, ...fieldProps }: KeyDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const getDateText = useDateText();
  const { control, name } = fieldProps;
  const { value, onChange } = useController({ control, name }).field;
  const reading = readTypedDate(value, name === 'birthDate' ? 'birth' : 'expiry', today);
  const { date, alternative } = reading.status === 'valid' ? reading : {};
  const isExpired =
    name === 'expiryDate' && date && isDocumentExpired({ expiryDate: encodeKeyDate(date) }, today);

  return (
    <>
      <KeyTextField
        placeholder={t('chip.key.datePlaceholder')}
        hint={
          date ? t('chip.key.understoodAs', { date: getDateText(date) }) : t(`chip.key.${name}Hint`)
        }
        {...fieldProps}
      />
      {isExpired && <Notice tone="warning" message={t('chip.key.expiredWarning')} />}
      {alternative && (
        <PillButton
          variant="text"
          icon="swap-horizontal"
          label={t('chip.key.useAlternative', { date: getDateText(alternative) })}
          onPress={() => onChange(formatTypedDate(alternative))}
        />
      )}
    </>
  );
}
