import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../scripts/support/projectDirectory';
import { readPassport } from '../support/chipSteps';
import { pressButton, renderApp } from '../support/renderApp';
import { findHeading, getPostedAnswers, openLink, sendAnswer } from '../support/verifySteps';

const directory = mkdtempSync(path.join(tmpdir(), 'sigilo-answer-'));
const TEST_CSCA = ['--csca', 'dev/specimens/testCsca.pem'];

function runScript(name, args) {
  const scriptPath = `scripts/business/${name}.ts`;
  const options = { cwd: PROJECT_DIRECTORY, env: { ...process.env, INIT_CWD: PROJECT_DIRECTORY } };
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', scriptPath, ...args],
    options,
  );
  return { status, output: `${stdout}${stderr}` };
}

function createLink() {
  const args = ['--business', 'Hotel Mirador', '--callback', 'https://checkin.mirador.example/a'];
  const { output } = runScript('createRequest', [
    ...args,
    '--age-over',
    '18',
    '--name',
    'Ana Ruiz',
  ]);
  return output.split('\n')[0];
}

function verifyAnswer(link, answer, options = TEST_CSCA) {
  const answerPath = path.join(directory, 'answer.json');
  writeFileSync(answerPath, JSON.stringify(answer));
  return runScript('verifyAnswer', ['--link', link, ...options, answerPath]);
}

let link;
let answer;

beforeAll(async () => {
  link = createLink();
  const app = await renderApp();
  await openLink(app, link);
  await pressButton('Continue');
  await readPassport(app);
  await sendAnswer('Answers with proof');
  await findHeading('Answer sent');
  [answer] = getPostedAnswers(app);
});
afterAll(() => rmSync(directory, { recursive: true }));

test('a link from request:create, answered in the app, is proved by answer:verify', () => {
  const { status, output } = verifyAnswer(link, answer);
  expect(output).toContain('age_over 18: yes, proved by the issuer');
  expect(output).toContain('name_match "Ana Ruiz": yes, proved by the issuer');
  expect(status).toBe(0);
});

test('without its proof the answer is only device-asserted', () => {
  const answersOnly = { ...answer, dataGroups: undefined, activeAuthSignature: undefined };
  expect(verifyAnswer(link, answersOnly)).toEqual({
    status: 2,
    output: expect.stringContaining('age_over 18: yes, device-asserted'),
  });
});

test.each([
  ['for another link', 'request_mismatch', () => verifyAnswer(createLink(), answer)],
  [
    'with a changed claim',
    'contradicted_claim',
    () => verifyAnswer(link, { ...answer, claims: [{ ...answer.claims[0], result: false }] }),
  ],
  [
    'with its chip signature removed',
    'missing_chip_signature',
    () => verifyAnswer(link, { ...answer, activeAuthSignature: undefined }),
  ],
  ['without the test CSCA', 'unknown_issuer', () => verifyAnswer(link, answer, [])],
])('the answer fails %s', (_name, rejection, run) => {
  expect(run()).toEqual({ status: 1, output: expect.stringContaining(rejection) });
});
