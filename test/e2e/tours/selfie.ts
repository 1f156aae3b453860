import { sampleClaims } from '../../../dev/specimens/sampleRequests';
import type { AppDriver } from '../support/appDriver';
import type { Tour } from '../support/tour';
import { continueWithIdCard, openRequest } from '../support/verifySteps';

const framingProblems = [
  'no_face',
  'multiple_faces',
  'too_far',
  'too_close',
  'off_center',
  'turned_away',
  'too_dark',
];

async function openSelfie(app: AppDriver, faceScenario: object) {
  await app.setScenario('face', faceScenario);
  await openRequest(app, { claims: [sampleClaims.age, sampleClaims.holder] });
  await continueWithIdCard(app);
}

/** Returns a function that waits for a prompt or a failure and captures it. */
function createStateCapture(app: AppDriver, capture) {
  return async (group: 'prompts' | 'failures', state: string) => {
    await app.getControl('heading', app.t(`selfie.${group}.${state}.title`)).waitFor();
    await capture(state.replaceAll('_', '-'));
  };
}

export const tours: Record<string, Tour> = {
  async guidance(app, capture) {
    const captureState = createStateCapture(app, capture);
    await openSelfie(app, { modelState: 'pending' });
    await captureState('prompts', 'preparing');
    for (const subject of framingProblems) {
      await app.setScenario('face', { modelState: 'ready', subject });
      await captureState('prompts', subject);
    }
    await app.pressButton(app.t('common.back'));
    await app.getText(app.t('verify.consent.leave.title')).waitFor();
    await capture('leave');
  },

  async 'blink and failed attempts'(app, capture) {
    const captureState = createStateCapture(app, capture);
    await openSelfie(app, { subject: 'other_person', pausedStage: 'hold_still' });
    for (const pausedStage of ['hold_still', 'close_eyes', 'open_eyes']) {
      await app.setScenario('face', { pausedStage });
      await captureState('prompts', pausedStage);
    }
    await app.setScenario('face', { pausedStage: 'none' });
    await captureState('failures', 'no_match');
    await app.setScenario('face', { subject: 'still_photo' });
    await app.pressButton(app.t('common.tryAgain'));
    await captureState('failures', 'no_blink');
  },

  async checking(app, capture) {
    // The state lasts under a second, so the result is withheld from the flow.
    await app.page.evaluate(() => window.sigilo.stores.verify.setState({ recordFaceResult() {} }));
    await openSelfie(app, { subject: 'holder' });
    await createStateCapture(app, capture)('prompts', 'checking');
  },

  async 'changed face and camera problems'(app, capture) {
    await openSelfie(app, { pausedStage: 'close_eyes' });
    await app.getControl('heading', app.t('selfie.prompts.close_eyes.title')).waitFor();
    await app.setScenario('face', { subject: 'other_person', pausedStage: 'none' });
    await createStateCapture(app, capture)('failures', 'face_changed');

    await app.setScenario('camera', { isAvailable: false });
    await app.pressButton(app.t('common.tryAgain'));
    await app.getText(app.t('camera.unavailable.title')).waitFor();
    await capture('camera-unavailable');
    await app.setScenario('camera', { permission: 'blocked' });
    await app.pressButton(app.t('common.tryAgain'));
    await app.getText(app.t('camera.denied.title')).waitFor();
    await capture('camera-denied');
  },

  async 'model and portrait failures'(app, capture) {
    const captureState = createStateCapture(app, capture);
    await openSelfie(app, { modelState: 'model_failure' });
    await captureState('failures', 'model_failure');
    await app.setScenario('face', { modelState: 'no_face' });
    await app.pressButton(app.t('common.tryAgain'));
    await captureState('failures', 'unusable_portrait');
  },
};
