import {
  specimenHolder,
  specimenIdCard,
  specimenPassport,
} from '../../../dev/specimens/identities';
import type { AppDriver } from './appDriver';

export function typeCan(app: AppDriver, can: string = specimenIdCard.can) {
  return app.getControl('textbox', app.t('chip.key.can.label')).fill(can);
}

/** Selects Passport on Chip key entry and types the specimen's key, with any `changes`. */
export async function typePassportKey(app: AppDriver, changes = {}) {
  const key = { ...specimenPassport, birthDate: specimenHolder.birthDate, ...changes };
  await app.getControl('radio', app.t('common.documentKinds.passport')).click();
  for (const field of ['documentNumber', 'birthDate', 'expiryDate'] as const) {
    await app.getControl('textbox', app.t(`chip.key.${field}`)).fill(key[field]);
  }
}

/** From Chip key entry, starts reading the ID card on the reader. Every specimen card has this key. */
export async function readIdCard(app: AppDriver) {
  await typeCan(app);
  await app.pressButton(app.t('common.continue'));
}

/** From Chip key entry, puts the specimen passport on the reader and starts reading it. */
export async function readPassport(app: AppDriver) {
  await app.setScenario('chip', { document: 'passport' });
  await typePassportKey(app);
  await app.pressButton(app.t('common.continue'));
}
