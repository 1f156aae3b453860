import { base64 } from '@scure/base';

import { getSpecimenDocument } from '../../dev/specimens/specimenDocuments';
import { renderApp } from '../support/renderApp';
import { findHeading, getPostedAnswers, reachConsent, sendAnswer } from '../support/verifySteps';

test('check 6: an age-only request is answered with no portrait and no selfie', async () => {
  const app = await renderApp();
  const steps = new Set();
  app.stores.verify.subscribe(({ flow }) => steps.add(flow.step));

  await reachConsent(app, { nonce: 'b1946ac92492d2347c6235b4' });
  await sendAnswer('Answers with proof');
  await findHeading('Answer sent');

  const { sod, dataGroups } = getSpecimenDocument('idCard');
  const [answer] = getPostedAnswers(app);
  expect(answer).toMatchObject({
    nonce: 'b1946ac92492d2347c6235b4',
    claims: [{ kind: 'age_over', param: 18, result: true }],
    sod: base64.encode(sod),
  });
  expect(answer.dataGroups).toEqual({ 1: base64.encode(dataGroups.get(1)) });
  expect([...steps]).toEqual(['review', 'chip', 'consent', 'finished']);
});
