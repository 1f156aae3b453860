import { createECDH } from 'node:crypto';

import { pow } from '@noble/curves/abstract/modular.js';
import { bytesToNumberBE, numberToVarBytesBE } from '@noble/curves/utils.js';
import { hex } from '@scure/base';

import { standardCurves } from './curveParameters';
import { getCurve } from './curves';
import { createDhGroup } from './dhGroup';
import { standardDhGroups } from './dhParameters';
import { createEcdhGroup } from './ecdhGroup';
import { computeSharedSecret } from './keyAgreementGroup';

const opensslNames = {
  'P-192': 'prime192v1',
  'P-224': 'secp224r1',
  'P-256': 'prime256v1',
  'P-384': 'secp384r1',
  'P-521': 'secp521r1',
};
const { p, g } = standardDhGroups.modp1024_160;
const dhGroup = createDhGroup(standardDhGroups.modp1024_160);
const ecdhGroup = createEcdhGroup(getCurve('brainpoolP256r1'));

function computeOpensslPublicKey(curveName, privateKey) {
  const ecdh = createECDH(opensslNames[curveName] ?? curveName);
  ecdh.setPrivateKey(numberToVarBytesBE(privateKey));
  return ecdh.getPublicKey('hex');
}

function findPrivateKey(isSuitable) {
  let privateKey = 2n;
  while (!isSuitable(privateKey)) privateKey++;
  return privateKey;
}

test.each(Object.keys(standardCurves))('%s agrees with OpenSSL', async (name) => {
  const group = createEcdhGroup(getCurve(name));
  const privateKey = group.order / 3n;
  expect(hex.encode(await group.multiply(group.generator, privateKey))).toBe(
    computeOpensslPublicKey(name, privateKey),
  );
});

test.each(Object.entries(standardDhGroups))('the generator of %s has order q', (_, parameters) => {
  expect(pow(parameters.g, parameters.q, parameters.p)).toBe(1n);
});

test('an x-coordinate keeps its leading zero in the public key and the shared secret', async () => {
  const privateKey = findPrivateKey((key) =>
    computeOpensslPublicKey('brainpoolP256r1', key).startsWith('0400'),
  );
  const expected = computeOpensslPublicKey('brainpoolP256r1', privateKey);
  expect(hex.encode(await ecdhGroup.multiply(ecdhGroup.generator, privateKey))).toBe(expected);
  expect(hex.encode(await computeSharedSecret(ecdhGroup, privateKey, ecdhGroup.generator))).toBe(
    expected.slice(2, 66),
  );
});

test('a DH value keeps its leading zero in the shared secret but not in the public key', async () => {
  const privateKey = findPrivateKey((key) => pow(g, key, p) >> 1016n === 0n);
  const secret = await computeSharedSecret(dhGroup, privateKey, dhGroup.generator);
  expect([secret.length, bytesToNumberBE(secret)]).toEqual([128, pow(g, privateKey, p)]);
  expect(await dhGroup.validatePublicKey(secret)).toEqual(secret.subarray(1));
});

test.each([
  ['0', 0n],
  ['1', 1n],
  ['p - 1', p - 1n],
  ['p + g', p + g],
  ['outside the subgroup', 2n],
])('the DH public key %s is invalid', async (_, value) => {
  expect(await dhGroup.validatePublicKey(numberToVarBytesBE(value))).toBeUndefined();
});

test.each([
  ['the point at infinity', Uint8Array.of(0)],
  ['a point of another curve', getCurve('P-256').BASE.toBytes(false)],
  ['a truncated point', ecdhGroup.generator.subarray(0, -1)],
])('%s is an invalid ECDH public key', async (_, publicKey) => {
  expect(await ecdhGroup.validatePublicKey(publicKey)).toBeUndefined();
});

test.each([ecdhGroup, dhGroup])(
  'a $kind multiplication lets a waiting timer run',
  async (group) => {
    const timer = jest.fn();
    setTimeout(timer, 0);
    await group.multiply(group.generator, 5n);
    expect(timer).toHaveBeenCalled();
  },
);
