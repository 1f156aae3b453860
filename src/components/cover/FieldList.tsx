import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getVisibility, listFields } from '../../services/redaction/fields';
import type { Region } from '../../services/redaction/region';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { FIELD_ROW_CLASS_NAME, FieldRow } from './FieldRow';

interface FieldListProps {
  /** Of both sides: one switch sets a field wherever it is printed. */
  regions: readonly Region[];
  /** Of the side on show. Its drawn boxes and plain text have a switch each. */
  pageRegions: readonly Region[];
  onChange: (ids: number[], isHidden: boolean) => void;
  /** Absent when the side has no room for another box. */
  onAddBox: (() => void) | undefined;
}

export function FieldList({
  regions,
  pageRegions,
  onChange,
  onAddBox,
}: FieldListProps): ReactElement {
  const { t } = useTranslation();
  const [isTextExpanded, setIsTextExpanded] = useState(false);
  const drawnRegions = pageRegions.filter((region) => region.label === 'drawn');
  const textRegions = pageRegions.filter((region) => region.label === 'text');

  function renderRow(title: string, rowRegions: Region[]): ReactElement {
    const ids = rowRegions.map((region) => region.id);
    return (
      <FieldRow
        key={ids[0]}
        title={title}
        visibility={getVisibility(rowRegions)}
        onChange={(isHidden) => onChange(ids, isHidden)}
      />
    );
  }

  function renderRegionRow(region: Region, index: number): ReactElement {
    const title = region.valueKey ?? `${t(`cover.fields.${region.label}`)} ${index + 1}`;
    return renderRow(title, [region]);
  }

  return (
    <Card className="py-1">
      {listFields(regions).map((field) =>
        renderRow(t(`cover.fields.${field.label}`), field.regions),
      )}
      {drawnRegions.map(renderRegionRow)}
      {textRegions.length > 0 && (
        <Touchable
          aria-expanded={isTextExpanded}
          onPress={() => setIsTextExpanded(!isTextExpanded)}
          className={FIELD_ROW_CLASS_NAME}
        >
          <Icon name="text-box-outline" size={22} />
          <ThemedText className="flex-1">
            {t('cover.editor.otherText', { total: textRegions.length })}
          </ThemedText>
          <Icon name={isTextExpanded ? 'chevron-up' : 'chevron-down'} color="secondary" />
        </Touchable>
      )}
      {isTextExpanded && textRegions.map(renderRegionRow)}
      {onAddBox && (
        <Touchable onPress={onAddBox} className={FIELD_ROW_CLASS_NAME}>
          <Icon name="shape-rectangle-plus" size={22} />
          <ThemedText variant="bodyStrong" color="primary" className="flex-1">
            {t('cover.editor.addBox')}
          </ThemedText>
        </Touchable>
      )}
    </Card>
  );
}
