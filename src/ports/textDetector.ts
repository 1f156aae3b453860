import type { SkImage } from '@shopify/react-native-skia';

import type { DocumentKind } from '../services/document/inspectedDocument';
import type { Box } from '../services/imaging/geometry';

export type FieldLabel =
  | 'photo'
  | 'name'
  /** A passport's number; on the DNI, the support number. */
  | 'documentNumber'
  /** The holder's number, which outlives the document; on the DNI, the DNI number. */
  | 'personalNumber'
  | 'birthDate'
  | 'issueDate'
  | 'expiryDate'
  | 'sex'
  | 'nationality'
  | 'birthplace'
  | 'address'
  | 'parents'
  | 'issuingOffice'
  | 'signature'
  | 'can'
  | 'mrz'
  /** Text that is none of the above, or any text of an unrecognised document. */
  | 'text';

export interface Suggestion {
  /** In pixels of the analysed image, padded, and inside the image. */
  box: Box;
  /** Suggestions with the same label, other than `text`, are repeats or parts of one value. */
  label: FieldLabel;
  /** Other fields whose values this box also shows, such as those in a machine-readable zone. */
  repeatedLabels: readonly FieldLabel[];
  /** Recognised text in A–Z and 0–9, when long enough to identify a value. Equal keys are repeats. */
  valueKey?: string;
}

export interface DocumentAnalysis {
  documentKind: DocumentKind;
  /** Doc 9303-3 code, when the zone or the layout gives it. */
  issuingCountry?: string;
  /** The number in the machine-readable zone, when its check digit holds. */
  documentNumber?: string;
  suggestions: Suggestion[];
}

export class DetectionAbortedError extends Error {
  constructor() {
    super('Text detection was aborted through its signal');
    this.name = 'DetectionAbortedError';
  }
}

export interface TextDetector {
  /**
   * Analyses one rectified side of a document, in any of the four orientations. `image` is read only
   * before the promise is returned, so the caller may dispose it at once. Rejects with
   * `DetectionAbortedError` after `signal` aborts.
   */
  analyzeDocument(image: SkImage, signal?: AbortSignal): Promise<DocumentAnalysis>;
}
