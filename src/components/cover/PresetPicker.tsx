import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { presetNames, type PresetName } from '../../services/redaction/presets';
import { ChoiceChips } from '../common/ChoiceChips';
import { ThemedText } from '../common/ThemedText';

interface PresetPickerProps {
  value: PresetName;
  onChange: (presetName: PresetName) => void;
}

export function PresetPicker({ value, onChange }: PresetPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceChips
        label={t('cover.presets.label')}
        options={presetNames.map((name) => ({ value: name, label: t(`cover.presets.${name}`) }))}
        value={value}
        onChange={onChange}
      />
      {value !== 'custom' && (
        <ThemedText variant="caption" className="-my-1 px-1">
          {t('cover.presets.note')}
        </ThemedText>
      )}
    </>
  );
}
