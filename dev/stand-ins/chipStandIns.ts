import { createStore, type StoreApi } from 'zustand/vanilla';

import { createChipReader } from '../../src/emrtd/reader/createChipReader';
import type { NfcAvailability } from '../../src/ports/nfc';
import type { Services } from '../../src/ports/services';
import { createMrzScanner } from '../../src/services/mrz-scan/createMrzScanner';
import type { ChipContents, ChipProfile } from '../chip-simulator/chipProfile';
import {
  createBankCard,
  createSimulatedChip,
  type SimulatedTag,
} from '../chip-simulator/createSimulatedChip';
import {
  createSimulatedNfc,
  getTagLossAtFraction,
  type TagLoss,
} from '../chip-simulator/createSimulatedNfc';
import { getSpecimenDocument, type SpecimenName } from '../specimens/specimenDocuments';
import { createTestTrustStore } from '../specimens/testAuthority';
import type { StandInContext } from './standInContext';

export interface ChipScenario {
  /** What lies on the reader. */
  document: SpecimenName | ChipContents | 'bankCard' | 'none';
  profile: ChipProfile;
  availability: NfcAvailability;
  /** The share of a full read after which the next connection, and only that one, is lost. */
  tagLossFraction: number | undefined;
  /** The latest text of the iOS system sheet. */
  sheetMessage: string | undefined;
}

export interface ChipStandIns {
  scenario: StoreApi<ChipScenario>;
  services: Pick<Services, 'chipReader' | 'trustStore' | 'mrzScanner'>;
}

export function getChipContents(document: ChipScenario['document']): ChipContents | undefined {
  if (document === 'none' || document === 'bankCard') return undefined;
  return typeof document === 'string' ? getSpecimenDocument(document) : document;
}

/** The real reader, trust list and MRZ scanner. Only the NFC tag and one added CSCA are stand-ins. */
export function createChipStandIns(context: StandInContext): ChipStandIns {
  const scenario = createStore<ChipScenario>(() => ({
    document: 'idCard',
    profile: {},
    availability: 'ready',
    tagLossFraction: undefined,
    sheetMessage: undefined,
  }));

  function getTag(): SimulatedTag | undefined {
    const { document, profile } = scenario.getState();
    if (document === 'bankCard') return createBankCard();
    const contents = getChipContents(document);
    return contents && createSimulatedChip(contents, context.randomBytes, profile);
  }

  function takeTagLoss(): TagLoss | undefined {
    const { document, tagLossFraction } = scenario.getState();
    const contents = getChipContents(document);
    if (!contents || tagLossFraction === undefined) return undefined;
    scenario.setState({ tagLossFraction: undefined });
    return getTagLossAtFraction(contents, tagLossFraction, true);
  }

  const nfc = createSimulatedNfc({
    getTag,
    takeTagLoss,
    hasLatency: context.hasLatency,
    getAvailability: () => scenario.getState().availability,
    onOpenSettings: () => scenario.setState({ availability: 'ready' }),
    onSheetMessage: (sheetMessage) => scenario.setState({ sheetMessage }),
    onClose: (sheetMessage) => scenario.setState({ sheetMessage }),
  });

  return {
    scenario,
    services: {
      chipReader: createChipReader(nfc, context.randomBytes),
      trustStore: createTestTrustStore(),
      mrzScanner: createMrzScanner(context.skia, context.inference),
    },
  };
}
