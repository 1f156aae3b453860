import { act, fireEvent, screen } from '@testing-library/react-native';

import { specimenHolder, specimenIdCard, specimenPassport } from '../../dev/specimens/identities';
import { pressButton, pressControl } from './renderApp';

export async function typeInField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function typeCan(can: string = specimenIdCard.can) {
  return typeInField('Card access number', can);
}

/** Selects Passport on Chip key entry and types the specimen's key, with any `changes`. */
export async function typePassportKey(changes = {}) {
  const key = { ...specimenPassport, birthDate: specimenHolder.birthDate, ...changes };
  await pressControl('radio', 'Passport');
  await typeInField('Document number', key.documentNumber);
  await typeInField('Date of birth', key.birthDate);
  await typeInField('Expiry date', key.expiryDate);
}

/** From Chip key entry, starts reading the ID card on the reader. Every specimen card has this key. */
export async function readIdCard() {
  await typeCan();
  await pressButton('Continue');
}

/** From Chip key entry, puts the specimen passport on the reader and starts reading it. */
export async function readPassport({ chip }) {
  chip.scenario.setState({ document: 'passport' });
  await typePassportKey();
  await pressButton('Continue');
}
