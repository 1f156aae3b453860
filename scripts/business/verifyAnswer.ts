import { X509Certificate } from 'node:crypto';
import { parseArgs } from 'node:util';

import { answerSchema } from '../../src/services/answer/answerPayload';
import { parseRequestLink } from '../../src/services/request/parseRequestLink';
import { createBundledTrustStore, extendTrustStore } from '../../src/services/trust/trustStore';
import { resolveArgumentPath, runCommand } from '../support/command';
import { readInputFile, readJsonFile } from '../support/readJsonFile';
import { checkAnswer } from './checkAnswer';
import { formatReport } from './formatReport';

const USAGE =
  'Usage: npm run answer:verify -- --link <link> [--csca <certificate.pem>]… <answer.json>';
const EXIT_CODE_PROVED = 0;
const EXIT_CODE_NOT_PROVED = 2;

function readCertificate(argument: string): Uint8Array {
  const file = readInputFile(resolveArgumentPath(argument));
  try {
    return new X509Certificate(file).raw;
  } catch {
    throw new Error(`--csca ${argument} is not a PEM or DER certificate`);
  }
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { link: { type: 'string' }, csca: { type: 'string', multiple: true, default: [] } },
    allowPositionals: true,
  });
  if (values.link === undefined || positionals.length !== 1) throw new Error(USAGE);

  const report = await checkAnswer({
    request: parseRequestLink(values.link),
    answer: readJsonFile(resolveArgumentPath(positionals[0]), answerSchema),
    trustStore: extendTrustStore(createBundledTrustStore(), values.csca.map(readCertificate)),
    now: new Date(),
  });
  console.log(formatReport(report));
  return report.isProved ? EXIT_CODE_PROVED : EXIT_CODE_NOT_PROVED;
});
