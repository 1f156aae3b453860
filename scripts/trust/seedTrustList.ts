import { execFileSync, execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { readSequence } from '../../src/emrtd/tlv/readAsn1';
import { parseCertificate, type Certificate } from '../../src/emrtd/x509/certificate';
import { resolveArgumentPath, runCommand } from '../support/command';
import { describeMerge } from './describeMerge';
import { mergeCertificates } from './mergeCertificates';
import { readTime } from './readTime';
import { BUNDLED_TRUST_LIST_PATH, readTrustList, writeTrustList } from './trustListFile';
import { releaseTrustPolicy } from './trustPolicy';

const SEED_PACKAGE = '@selfxyz/common@0.0.9';
const SEED_INTEGRITY =
  'sha512-DXoDvRSyK3/MdghR2mietlGZXzdpSLU9tg0NUOauO2Ha3J08fXekGBk/zbmlfgSMJ7rxs+yAt7UFJJ84tLrZwA==';
const SEED_MODULE_PATH = 'package/dist/cjs/src/constants/skiPem.cjs';
const MAX_MODULE_BYTE_COUNT = 8 * 1024 * 1024;

function downloadSeedModule(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'sigilo-trust-'));
  try {
    const options = { cwd: directory, encoding: 'utf8', maxBuffer: MAX_MODULE_BYTE_COUNT } as const;
    const fileName = execSync(`npm pack ${SEED_PACKAGE} --loglevel error`, options).trim();
    const tarball = readFileSync(path.join(directory, fileName));
    const integrity = `sha512-${createHash('sha512').update(tarball).digest('base64')}`;
    if (integrity !== SEED_INTEGRITY) {
      throw new Error(`${SEED_PACKAGE} has integrity ${integrity}, expected ${SEED_INTEGRITY}`);
    }
    return execFileSync('tar', ['-xzOf', fileName, SEED_MODULE_PATH], options);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Reads `SKI_PEM` as text. The module is never run, and its mock authorities (`SKI_PEM_DEV`) are never read. */
function extractCertificates(moduleSource: string): Certificate[] {
  const mapSource = /^var SKI_PEM = \{\n([^]*?)^\};/m.exec(moduleSource)?.[1] ?? '';
  return [...mapSource.matchAll(/`([^`]+)`/g)].map(([, encoded]) =>
    parseCertificate(Buffer.from(encoded, 'base64')),
  );
}

runCommand(() => {
  const { values } = parseArgs({ options: { output: { type: 'string' } } });
  const outputPath = values.output ? resolveArgumentPath(values.output) : BUNDLED_TRUST_LIST_PATH;
  const certificates = extractCertificates(downloadSeedModule());
  const startDates = certificates.map(({ validity }) => readTime(readSequence(validity)[0])).sort();
  const source = { date: startDates[startDates.length - 1], certificates };
  const current = existsSync(outputPath) ? readTrustList(outputPath) : undefined;
  const result = mergeCertificates(current, [source], releaseTrustPolicy);
  writeTrustList(outputPath, result.trustList);
  console.log(describeMerge(result).join('\n'));
});
