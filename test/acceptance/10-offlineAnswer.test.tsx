import { renderApp, setScenario } from '../support/renderApp';
import {
  findHeading,
  getPostedAnswers,
  listRows,
  reachConsent,
  sendAnswer,
} from '../support/verifySteps';

test('check 10: an answer sent offline is posted when the network returns', async () => {
  const app = await renderApp({
    prepare: ({ verify }) => verify.scenario.setState({ isOnline: false }),
  });
  await reachConsent(app);
  await sendAnswer();
  await findHeading('Send when online');
  expect(getPostedAnswers(app)).toEqual([]);
  expect(await listRows(app)).toMatchObject([{ status: 'pending', deliveryPhase: 'queued' }]);

  await setScenario(app.verify, { isOnline: true });

  await findHeading('Answer sent');
  expect(getPostedAnswers(app)).toHaveLength(1);
  expect(await listRows(app)).toMatchObject([{ status: 'completed' }]);
});
