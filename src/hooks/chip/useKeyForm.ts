import { useEffect } from 'react';
import {
  useForm,
  useWatch,
  type Control,
  type ResolverResult,
  type UseFormSetFocus,
} from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { ChipKey } from '../../emrtd/chipRead';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { KeyDocumentType } from '../../services/chip-key/documentNumber';
import { emptyKeyForm, parseKeyForm, type KeyForm } from '../../services/chip-key/keyForm';
import { getLocalDate, type CalendarDate } from '../../services/document/mrzDates';
import { useServices } from '../useServices';
import { useChipStore } from '../useStores';
import { useSheetMessages } from './useSheetMessages';

/** A field error's `type` is its `KeyProblem`. */
export type KeyFormControl = Control<KeyForm, unknown, ChipKey>;

export interface KeyFormState {
  control: KeyFormControl;
  values: KeyForm;
  today: CalendarDate;
  setFocus: UseFormSetFocus<KeyForm>;
  selectDocumentType: (documentType: KeyDocumentType) => void;
  selectIdCardKeyKind: (kind: ChipKey['kind']) => void;
  /** Starts the scan, or shows each field's problem and focuses the first. */
  submit: () => Promise<void>;
}

function resolveKeyForm(form: KeyForm, today: CalendarDate): ResolverResult<KeyForm, ChipKey> {
  const result = parseKeyForm(form, today);
  if (result.status === 'valid') return { values: result.key, errors: {} };
  const errors = Object.entries(result.problems).map(([field, type]) => [field, { type }]);
  return { values: {}, errors: Object.fromEntries(errors) };
}

export function useKeyForm(): KeyFormState {
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const prefill = useChipStore((state) => state.keyPrefill);
  const startScan = useChipStore((state) => state.startScan);
  const isCanRefused = useChipStore(
    ({ flow }) => flow.phase === 'entering_key' && flow.rejection === 'can_not_supported',
  );
  const { control, reset, setValue, setFocus, clearErrors, handleSubmit } = useForm({
    defaultValues: emptyKeyForm,
    mode: 'onTouched',
    resolver: (form: KeyForm) => resolveKeyForm(form, getLocalDate(clock.getNow())),
  });
  const values = { ...emptyKeyForm, ...useWatch({ control }) };
  const sheetMessages = useSheetMessages(values.documentType);

  useEffect(() => {
    if (prefill) reset(prefill);
  }, [prefill, reset]);

  useEffect(() => {
    if (isCanRefused) setValue('idCardKeyKind', 'mrz');
  }, [isCanRefused, setValue]);

  return {
    control,
    values,
    today: getLocalDate(clock.getNow()),
    setFocus,
    selectDocumentType(documentType) {
      setValue('documentType', documentType);
      clearErrors();
    },
    selectIdCardKeyKind(kind) {
      setValue('idCardKeyKind', kind);
      clearErrors();
    },
    submit: () =>
      handleSubmit((key) => {
        Keyboard.dismiss();
        startScan({ key, documentType: values.documentType, sheetMessages });
        navigation.navigate('ChipScan');
      })(),
  };
}
