import { expect, test } from '../support/fixtures';
import { continueWithIdCard, getPostedAnswers, sendAnswer } from '../support/verifySteps';

test('check 6: an age-only request is answered with no portrait and no selfie', async ({ app }) => {
  await app.open({ hasPanel: true });
  await app.pressInPanel('Sample requests', 'Age 18+');
  const link = await app.panel.getByRole('textbox', { name: 'Request link' }).inputValue();
  await continueWithIdCard(app);
  await expect(app.getControl('progressbar', 'Step 3 of 3')).toBeVisible();
  await sendAnswer(app, 'with_proof');

  await expect(app.getControl('heading', 'Answer sent')).toBeVisible();
  const [answer] = await getPostedAnswers(app);
  expect(answer).toMatchObject({
    nonce: new URL(link).searchParams.get('nonce'),
    claims: [{ kind: 'age_over', param: 18, result: true }],
    sod: expect.any(String),
  });
  expect(Object.keys(answer.dataGroups)).toEqual(['1']);
  await expect(app.panel.getByText(/"outcome": "approved"/)).toBeVisible();
});
