import type { FieldLabel } from '../../ports/textDetector';
import { clipPolygon, mapQuad } from '../imaging/polygon';
import {
  getBoundingBox,
  getBoxCorners,
  invertMatrix,
  transformPoint,
  type Box,
  type Quad,
} from '../imaging/geometry';
import type { Crop } from './crop';

export const sideNames = ['front', 'back'] as const;
export type SideName = (typeof sideNames)[number];

export type RegionLabel = FieldLabel | 'drawn';

/** A label that names one value, wherever it is printed. */
export type NamedField = Exclude<FieldLabel, 'text'>;

export interface Region {
  id: number;
  sideName: SideName;
  /** In photo pixels, so that the region stays on them when the page is rotated or recropped. */
  quad: Quad;
  label: RegionLabel;
  /** See `Suggestion`. */
  repeatedLabels: readonly FieldLabel[];
  valueKey?: string;
  isHidden: boolean;
}

export interface ProjectedRegion extends Region {
  /** In page pixels. */
  box: Box;
}

export function isNamedField(label: RegionLabel): label is NamedField {
  return label !== 'text' && label !== 'drawn';
}

export function mapBoxToPhoto(box: Box, crop: Crop): Quad {
  const matrix = invertMatrix(crop.matrix);
  return mapQuad(getBoxCorners(box), (corner) => transformPoint(matrix, corner));
}

/** The regions of one side that are on its page, each with a box that contains all of its pixels. */
export function projectRegions(
  regions: readonly Region[],
  sideName: SideName,
  crop: Crop,
): ProjectedRegion[] {
  return regions.flatMap((region) => {
    if (region.sideName !== sideName) return [];
    // Clipped first, because the homography can send a point outside the crop to infinity.
    const points = clipPolygon(region.quad, crop.quad);
    if (points.length === 0) return [];
    const box = getBoundingBox(points.map((point) => transformPoint(crop.matrix, point)));
    return [{ ...region, box }];
  });
}

export function getHiddenBoxes(regions: readonly Region[], sideName: SideName, crop: Crop): Box[] {
  return projectRegions(regions, sideName, crop)
    .filter((region) => region.isHidden)
    .map((region) => region.box);
}
