import type { CurveName } from '../../crypto/curveParameters';
import { getCurve } from '../../crypto/curves';
import { createDhGroup } from '../../crypto/dhGroup';
import { standardDhGroups, type DhParameters } from '../../crypto/dhParameters';
import { createEcdhGroup } from '../../crypto/ecdhGroup';
import type { KeyAgreementGroup } from '../../crypto/keyAgreementGroup';

const dhGroupsById: Partial<Record<number, DhParameters>> = {
  0: standardDhGroups.modp1024_160,
  1: standardDhGroups.modp2048_224,
  2: standardDhGroups.modp2048_256,
};

const curveNamesById: Partial<Record<number, CurveName>> = {
  8: 'P-192',
  9: 'brainpoolP192r1',
  10: 'P-224',
  11: 'brainpoolP224r1',
  12: 'P-256',
  13: 'brainpoolP256r1',
  14: 'brainpoolP320r1',
  15: 'P-384',
  16: 'brainpoolP384r1',
  17: 'brainpoolP512r1',
  18: 'P-521',
};

/** Looks up a standardised domain parameter identifier (Doc 9303-11 §9.5.1). */
export function findStandardGroup(parameterId: number): KeyAgreementGroup | undefined {
  const dhParameters = dhGroupsById[parameterId];
  if (dhParameters) return createDhGroup(dhParameters);
  const curveName = curveNamesById[parameterId];
  return curveName && createEcdhGroup(getCurve(curveName));
}
