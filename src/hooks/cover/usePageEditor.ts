import { useMemo, useState } from 'react';

import { getBoxCenter, type Box, type Size } from '../../services/imaging/geometry';
import { fitBoxToPage } from '../../services/redaction/boxDrag';
import type { Crop } from '../../services/redaction/crop';
import {
  countFreeRegions,
  deleteRegions,
  drawRegion,
  getNextRegionId,
  setRegionBox,
  setRegionsHidden,
} from '../../services/redaction/edits';
import {
  projectRegions,
  type ProjectedRegion,
  type SideName,
} from '../../services/redaction/region';
import { findFieldRegions } from '../../services/redaction/repeats';
import { NO_ZOOM, type Zoom } from '../../services/redaction/viewport';
import { useServices } from '../useServices';
import { useCoverStore } from '../useStores';

const BUTTON_ZOOM_FACTOR = 2.5;
/** In page pixels. */
const NEW_BOX_SIZE = { width: 400, height: 100 };

export interface PageEditor {
  sideName: SideName;
  pageSize: Size;
  isDetecting: boolean;
  regions: ProjectedRegion[];
  selected: ProjectedRegion | undefined;
  isAtRegionLimit: boolean;
  zoom: Zoom;
  /** Takes a function, as several gesture events can arrive before a render. */
  updateZoom: (getZoom: (zoom: Zoom) => Zoom) => void;
  /** Zooms in on the selected box, or back out. */
  toggleZoom: () => void;
  /** Toggles a suggestion's field, selects a drawn box, or with no region deselects. */
  tapRegion: (region: ProjectedRegion | undefined) => void;
  drawBox: (box: Box) => void;
  addCenteredBox: () => void;
  setSelectedBox: (box: Box) => void;
  deleteSelected: () => void;
}

/** The selection, zoom and edits of the page on show. */
export function usePageEditor(name: SideName, crop: Crop): PageEditor {
  const { feedback } = useServices();
  const allRegions = useCoverStore((state) => state.history.present.regions);
  const applyEdit = useCoverStore((state) => state.applyEdit);
  const isDetecting = useCoverStore((state) => state.sides[name]?.detection.status === 'running');
  const regions = useMemo(() => projectRegions(allRegions, name, crop), [allRegions, name, crop]);
  const [selectedId, setSelectedId] = useState<number>();
  const [view, setView] = useState({ crop, zoom: NO_ZOOM });

  const selected = regions.find((region) => region.id === selectedId);
  const zoom = view.crop === crop ? view.zoom : NO_ZOOM;
  const pageCenter = getBoxCenter({ x: 0, y: 0, ...crop.size });

  function updateZoom(getZoom: (zoom: Zoom) => Zoom): void {
    setView((last) => ({ crop, zoom: getZoom(last.crop === crop ? last.zoom : NO_ZOOM) }));
  }

  function toggleZoom(): void {
    const center = selected ? getBoxCenter(selected.box) : pageCenter;
    updateZoom(({ factor }) => (factor > 1 ? NO_ZOOM : { factor: BUTTON_ZOOM_FACTOR, center }));
  }

  function tapRegion(region: ProjectedRegion | undefined): void {
    if (!region || (region.label === 'drawn' && region.isHidden)) return setSelectedId(region?.id);
    const ids = findFieldRegions(allRegions, region).map(({ id }) => id);
    applyEdit((edits) => setRegionsHidden(edits, ids, !region.isHidden));
    setSelectedId(region.isHidden ? undefined : region.id);
    feedback.playHaptic('tick');
  }

  function drawBox(box: Box): void {
    setSelectedId(getNextRegionId(allRegions));
    applyEdit((edits) => drawRegion(edits, name, crop, fitBoxToPage(box, crop.size)));
  }

  function addCenteredBox(): void {
    const { width, height } = NEW_BOX_SIZE;
    updateZoom(() => NO_ZOOM);
    drawBox({ x: pageCenter.x - width / 2, y: pageCenter.y - height / 2, width, height });
  }

  function setSelectedBox(box: Box): void {
    if (!selected) return;
    applyEdit((edits) => setRegionBox(edits, selected.id, crop, fitBoxToPage(box, crop.size)));
  }

  function deleteSelected(): void {
    applyEdit((edits) => deleteRegions(edits, ({ id }) => id === selectedId));
    setSelectedId(undefined);
  }

  return {
    sideName: name,
    pageSize: crop.size,
    isDetecting,
    regions,
    selected,
    isAtRegionLimit: countFreeRegions(allRegions, name) <= 0,
    zoom,
    updateZoom,
    toggleZoom,
    tapRegion,
    drawBox,
    addCenteredBox,
    setSelectedBox,
    deleteSelected,
  };
}
