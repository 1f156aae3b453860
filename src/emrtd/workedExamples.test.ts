import path from 'node:path';

import { hex } from '@scure/base';

import {
  createReplay,
  exchangesSchema,
  sessionSchema,
} from '../../scripts/conformance/createReplay';
import { protocolRunners } from '../../scripts/conformance/protocolRunners';
import { runVectors } from '../../scripts/conformance/runVectors';
import bacExample from '../../test/fixtures/icao/appendix-d-bac.json';
import paceExample from '../../test/fixtures/icao/appendix-g1-pace-ecdh-gm.json';
import { chipFiles } from './iso7816/chipFiles';
import { downloadFile } from './iso7816/downloadFile';
import { FileDownload } from './iso7816/fileDownload';
import { createTransferSettings } from './iso7816/transferSettings';
import { SecureChannel } from './secure-messaging/secureChannel';

const EXAMPLE_DIRECTORY = path.join(__dirname, '../../test/fixtures/icao');

test.each([
  'appendix-d-key-seeds',
  'appendix-d-bac',
  'appendix-f-active-authentication',
  'appendix-g1-pace-ecdh-gm',
  'appendix-g2-pace-dh-gm',
  'appendix-h1-pace-ecdh-im',
  'appendix-h2-pace-dh-im',
  'appendix-i-pace-ecdh-cam',
])('the Doc 9303-11 example %s replays byte for byte', async (name) => {
  const results = await runVectors(path.join(EXAMPLE_DIRECTORY, `${name}.json`), protocolRunners);
  expect(new Set(results.map(({ failure }) => failure ?? 'passed'))).toEqual(new Set(['passed']));
});

test("with its fallbacks on, the file reader sends Appendix D's commands for EF.COM", async () => {
  const replay = createReplay(exchangesSchema.parse(bacExample.exchanges.slice(2)));
  const session = sessionSchema.parse({ cipher: '3DES', ...bacExample.expected });
  const settings = {
    ...createTransferSettings(),
    usesShortIdentifiers: false,
    readsHeaderFirst: true,
  };
  const download = new FileDownload(chipFiles.com);
  await downloadFile(new SecureChannel(replay.channel, session), settings, download);
  expect(hex.encode(download.getBytes())).toBe(bacExample.expected.efCom.toLowerCase());
});

test('a replay with another password fails at the first command that differs', async () => {
  const vector = { ...paceExample, password: { ...paceExample.password, birthDate: '640813' } };
  const runner = protocolRunners.find((candidate) => candidate.canRun(vector));
  await expect(runner.run(vector)).rejects.toThrow('exchanges.3.command');
});
