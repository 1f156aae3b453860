import type { ChipReadFailure, ChipReadStage } from '../../ports/chipReader';
import type { KeyDocumentType } from '../../services/chip-key/documentNumber';
import type { InspectedDocument } from '../../services/document/inspectedDocument';

export type ScanStage = ChipReadStage | 'checking';

/** A failure that only another key can remedy. */
type KeyRejection = 'wrong_can' | 'wrong_details' | 'can_not_supported';

export type ScanFailure =
  | Exclude<ChipReadFailure, 'wrong_key' | 'can_not_supported'>
  | 'unsupported_algorithm'
  | 'unexpected';

export interface Inspection {
  document: InspectedDocument;
  /** A data URI; absent in a verify job and when DG2 cannot be decoded. */
  portraitUri?: string;
}

interface ScanStatus {
  documentType: KeyDocumentType;
  /** The share of the chip's bytes that has been read, 0 to 1. */
  fraction: number;
}

export type ChipFlow =
  | { phase: 'idle' }
  | { phase: 'entering_key'; rejection?: KeyRejection }
  | ({ phase: 'scanning'; stage: ScanStage } & ScanStatus)
  | ({ phase: 'interrupted'; failure: ScanFailure } & ScanStatus)
  | ({ phase: 'inspected'; documentType: KeyDocumentType } & Inspection);

export type ChipEvent =
  | { type: 'key_submitted'; documentType: KeyDocumentType }
  | { type: 'progressed'; stage: ScanStage; fraction: number }
  | { type: 'key_rejected'; rejection: KeyRejection }
  | { type: 'failed'; failure: ScanFailure }
  | { type: 'inspected'; inspection: Inspection }
  | { type: 'retried' }
  | { type: 'scan_closed' };

function applyScanEvent(
  { documentType, fraction }: ScanStatus,
  event: ChipEvent,
): ChipFlow | undefined {
  switch (event.type) {
    case 'progressed':
      return { phase: 'scanning', documentType, stage: event.stage, fraction: event.fraction };
    case 'key_rejected':
      return { phase: 'entering_key', rejection: event.rejection };
    case 'failed':
      return { phase: 'interrupted', documentType, failure: event.failure, fraction };
    case 'inspected':
      return { phase: 'inspected', documentType, ...event.inspection };
    case 'scan_closed':
      return { phase: 'entering_key' };
    default:
      return undefined;
  }
}

/** Every transition of the flow. Returns `flow` itself for an event that its phase does not take. */
export function applyChipEvent(flow: ChipFlow, event: ChipEvent): ChipFlow {
  switch (flow.phase) {
    case 'entering_key':
      return event.type === 'key_submitted'
        ? { phase: 'scanning', documentType: event.documentType, stage: 'connecting', fraction: 0 }
        : flow;
    case 'scanning':
      return applyScanEvent(flow, event) ?? flow;
    case 'interrupted':
      if (event.type === 'scan_closed') return { phase: 'entering_key' };
      return event.type === 'retried'
        ? {
            phase: 'scanning',
            documentType: flow.documentType,
            stage: 'connecting',
            fraction: flow.fraction,
          }
        : flow;
    case 'idle':
    case 'inspected':
      return flow;
  }
}
