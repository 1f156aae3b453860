import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { SwitchRow } from '../../components/common/SwitchRow';
import { CopyWarnings } from '../../components/cover/CopyWarnings';
import { FieldList } from '../../components/cover/FieldList';
import { PresetPicker } from '../../components/cover/PresetPicker';
import { useCopyReview } from '../../hooks/cover/useCopyReview';
import type { PageEditor } from '../../hooks/cover/usePageEditor';
import { useCoverStore, useStores } from '../../hooks/useStores';
import { applyPreset, setRegionsHidden } from '../../services/redaction/edits';
import { isNamedField } from '../../services/redaction/region';

/** The editor's scrolling half: warnings, presets and a switch for everything on the page. */
export function EditorControls({ editor }: { editor: PageEditor }): ReactElement {
  const { t } = useTranslation();
  const { applyEdit, retryDetection, setGreyscale } = useStores().cover.getState();
  const presetName = useCoverStore((state) => state.history.present.presetName);
  const isGreyscale = useCoverStore((state) => state.isGreyscale);
  const { regions, uncheckedSides, exposingFields } = useCopyReview();

  return (
    <>
      <CopyWarnings
        uncheckedSides={uncheckedSides.filter((side) => side.status === 'failed')}
        exposingFields={exposingFields}
        onRetry={retryDetection}
      />
      {regions.some((region) => isNamedField(region.label)) && (
        <PresetPicker
          value={presetName}
          onChange={(name) => applyEdit((edits) => applyPreset(edits, name))}
        />
      )}
      <FieldList
        regions={regions}
        pageRegions={editor.regions}
        onChange={(ids, isHidden) => applyEdit((edits) => setRegionsHidden(edits, ids, isHidden))}
        onAddBox={editor.isAtRegionLimit ? undefined : editor.addCenteredBox}
      />
      <Card>
        <SwitchRow
          title={t('cover.editor.greyscale')}
          leading={<Icon name="circle-half-full" size={22} />}
          isOn={isGreyscale}
          onChange={setGreyscale}
        />
      </Card>
    </>
  );
}
