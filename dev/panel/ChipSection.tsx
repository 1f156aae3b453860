import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { createScannedForm, emptyKeyForm, type KeyForm } from '../../src/services/chip-key/keyForm';
import { getLocalDate } from '../../src/services/document/mrzDates';
import type { ChipContents } from '../chip-simulator/chipProfile';
import { getChipContents, type ChipScenario } from '../stand-ins/chipStandIns';
import { PanelButton, PanelChoice, PanelGroup, PanelOutput, type SectionProps } from './controls';

/** Early enough to interrupt a read that leaves out the portrait too. */
const TAG_LOSS_FRACTION = 0.2;

const documents: Record<string, ChipScenario['document']> = {
  'ID card': 'idCard',
  Passport: 'passport',
  'Altered data': 'alteredDg1',
  'Unknown issuer': 'unknownIssuer',
  'Copied chip': 'clonedChip',
  Expired: 'expired',
  Child: 'minor',
  'Broken photo': 'undecodablePortrait',
  'Bank card': 'bankCard',
  Nothing: 'none',
};

function createFilledForm({ mrzKey, can }: ChipContents, now: Date): KeyForm {
  const documentType = can ? 'national_id' : 'passport';
  const form = createScannedForm(mrzKey, documentType, getLocalDate(now));
  return { ...form, can: can ?? '', idCardKeyKind: emptyKeyForm.idCardKeyKind, scannedNumber: '' };
}

function KeyGroup({
  form,
  stores,
}: { form: KeyForm } & Pick<SectionProps, 'stores'>): ReactElement {
  const isEnteringKey = useStore(stores.chip, ({ flow }) => flow.phase === 'entering_key');
  const lines = [
    form.can && `6-digit number ${form.can}`,
    `Document number ${form.documentNumber}`,
    `Born ${form.birthDate}, expires ${form.expiryDate}`,
  ];
  return (
    <PanelGroup label="Its key">
      <PanelOutput>{lines.filter(Boolean).join('\n')}</PanelOutput>
      {isEnteringKey && (
        <PanelButton
          label="Fill in the key"
          onPress={() => stores.chip.getState().prefillKey(form)}
        />
      )}
    </PanelGroup>
  );
}

export function ChipSection({ standIns, stores }: SectionProps): ReactElement {
  const { setState } = standIns.chip.scenario;
  const scenario = useStore(standIns.chip.scenario);
  const contents = getChipContents(scenario.document);
  return (
    <>
      <PanelChoice
        label="Document"
        options={documents}
        value={scenario.document}
        onChange={(document) => setState({ document })}
      />
      {contents && (
        <KeyGroup
          form={createFilledForm(contents, standIns.services.clock.getNow())}
          stores={stores}
        />
      )}
      <PanelChoice
        label="During the next read"
        options={{ 'It stays still': undefined, 'It moves away': TAG_LOSS_FRACTION }}
        value={scenario.tagLossFraction}
        onChange={(tagLossFraction) => setState({ tagLossFraction })}
      />
      <PanelChoice
        label="Contactless reader"
        options={{
          On: 'ready',
          'Switched off': 'disabled',
          'None (restarts the app)': 'unsupported',
        }}
        value={scenario.availability}
        onChange={(availability) => setState({ availability })}
      />
    </>
  );
}
