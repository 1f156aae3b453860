import { expect, test } from '../support/fixtures';
import { continueWithIdCard, sendAnswer } from '../support/verifySteps';

for (const action of ['Paste link', 'Scan QR code']) {
  test(`a request is answered from Home with ${action}, without using the panel`, async ({
    app,
  }) => {
    await app.open({ hasPanel: true });
    await app.pressButton('Verify for a business');
    await app.pressButton(action);
    await continueWithIdCard(app);
    await sendAnswer(app);
    await expect(app.getControl('heading', 'Answer sent')).toBeVisible();
  });
}
