import {
  buildDocument,
  cloneDocument,
  replaceDataGroup,
  type DocumentOptions,
  type SpecimenDocument,
} from './buildDocument';
import { buildMrzLines } from './buildMrzLines';
import { createLazy } from './createLazy';
import { encodeDg1 } from './encodeFiles';
import { specimenIdCard, specimenPassport } from './identities';
import { getSpecimenPortrait } from './portraits';
import { getUnknownDocumentSigner } from './testAuthority';

const PACE_ECDH_GM_AES_128 = { oid: '0.4.0.127.0.7.2.2.4.2.2', parameterId: 13 };
const CHIP_AUTHENTICATION_ECDH_AES_128_OID = '0.4.0.127.0.7.2.2.3.2.2';
/** Cuts the JP2 file inside its header boxes. */
const UNDECODABLE_PORTRAIT_BYTE_COUNT = 60;

/** Like the DNI: a card access number, PACE, Chip Authentication, no DG15 and JPEG 2000. */
export function buildIdCard(options: DocumentOptions = {}): SpecimenDocument {
  return buildDocument({
    mrzLines: specimenIdCard.mrzLines,
    can: specimenIdCard.can,
    paceInfos: [PACE_ECDH_GM_AES_128],
    chipAuthentication: { domain: 'brainpoolP256r1', oid: CHIP_AUTHENTICATION_ECDH_AES_128_OID },
    portrait: getSpecimenPortrait('jp2'),
    ...options,
  });
}

/** BAC, Active Authentication and a JPEG portrait. */
export function buildPassport(options: DocumentOptions = {}): SpecimenDocument {
  return buildDocument({
    mrzLines: specimenPassport.mrzLines,
    activeAuthentication: { kind: 'rsa', bitCount: 1024 },
    ...options,
  });
}

const getIdCard = createLazy(() => buildIdCard());

const specimenGetters = {
  idCard: getIdCard,
  passport: createLazy(() => buildPassport()),
  alteredDg1: createLazy(() =>
    replaceDataGroup(getIdCard(), 1, encodeDg1(buildMrzLines('TD1', { name: 'RUIZ<<EVA' }))),
  ),
  unknownIssuer: createLazy(() => buildIdCard({ signer: getUnknownDocumentSigner() })),
  expired: createLazy(() =>
    buildIdCard({ mrzLines: buildMrzLines('TD1', { expiryDate: '240602' }) }),
  ),
  minor: createLazy(() => buildIdCard({ mrzLines: buildMrzLines('TD1', { birthDate: '180314' }) })),
  clonedChip: createLazy(() => cloneDocument(getIdCard())),
  undecodablePortrait: createLazy(() =>
    buildIdCard({ portrait: getSpecimenPortrait('jp2').slice(0, UNDECODABLE_PORTRAIT_BYTE_COUNT) }),
  ),
};

export type SpecimenName = keyof typeof specimenGetters;

/** Each is built on first use. All but `passport` are ID cards with the specimen card access number. */
export function getSpecimenDocument(name: SpecimenName): SpecimenDocument {
  return specimenGetters[name]();
}
