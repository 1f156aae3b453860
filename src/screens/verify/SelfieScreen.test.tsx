import { act, screen } from '@testing-library/react-native';

import { createChipRead } from '../../../dev/specimens/createChipRead';
import { sampleClaims } from '../../../dev/specimens/sampleRequests';
import { getChipContents } from '../../../dev/stand-ins/chipStandIns';
import { readIdCard } from '../../../test/support/chipSteps';
import { pressButton, renderApp, setScenario } from '../../../test/support/renderApp';
import {
  findHeading,
  getPostedAnswers,
  listRows,
  openRequest,
  sendAnswer,
} from '../../../test/support/verifySteps';
import { inspectDocument } from '../../services/document/inspectDocument';

const { age, holder } = sampleClaims;

/** `scenarios` holds changes by area of the stand-ins. The chip screens are skipped. */
async function openSelfie(scenarios = {}, claims = [age, holder]) {
  const app = await renderApp({
    prepare(standIns) {
      for (const [area, changes] of Object.entries(scenarios)) {
        standIns[area].scenario.setState(changes);
      }
    },
  });
  await openRequest(app, { claims });
  const { startChipRead, acceptDocument } = app.stores.verify.getState();
  await act(async () => {
    startChipRead();
    const chipRead = createChipRead(getChipContents(app.chip.scenario.getState().document));
    acceptDocument(await inspectDocument(chipRead, app.services.trustStore));
  });
  await findHeading('Selfie');
  return app;
}

async function sendAndGetClaims(app) {
  await findHeading('Review and send');
  await sendAnswer();
  await findHeading('Answer sent');
  return getPostedAnswers(app)[0].claims;
}

it('confirms the holder after a blink and logs the score', async () => {
  const app = await openSelfie();

  expect(await sendAndGetClaims(app)).toMatchObject([age, { ...holder, result: true }]);
  expect((await listRows(app))[0].faceMatchScore).toBeGreaterThan(0.8);
});

it('speaks the prompt, then buzzes when the eyes may open', async () => {
  const app = await openSelfie({ face: { pausedStage: 'close_eyes' } });
  await findHeading('Blink slowly');
  await setScenario(app.device, { playedHaptics: [] });

  await setScenario(app.face, { pausedStage: 'open_eyes' });
  await findHeading('Open your eyes');

  expect(app.device.scenario.getState()).toMatchObject({
    playedHaptics: ['success'],
    spokenTexts: ['Blink slowly: close your eyes until you feel a buzz.', 'Open your eyes.'],
  });
});

it('tells a holder whose eyes are closed that their face left the oval', async () => {
  const app = await openSelfie({ face: { pausedStage: 'close_eyes' } });
  await findHeading('Blink slowly');

  await setScenario(app.face, { pausedStage: 'none', subject: 'too_far' });
  await findHeading('Move closer');

  expect(app.device.scenario.getState().spokenTexts.at(-1)).toBe('Open your eyes. Move closer.');
});

it('guides through each framing problem without using an attempt', async () => {
  const app = await openSelfie({ face: { subject: 'no_face' } });
  const titleByProblem = {
    no_face: 'Put your face in the oval',
    multiple_faces: 'Only you, please',
    too_far: 'Move closer',
    too_close: 'Move back a little',
    off_center: 'Centre your face',
    turned_away: 'Face the screen',
    too_dark: 'Find more light',
  };

  for (const [subject, title] of Object.entries(titleByProblem)) {
    await setScenario(app.face, { subject });
    await findHeading(title);
  }

  expect(screen.getByText('Attempt 1 of 3')).toBeOnTheScreen();
});

it('uses an attempt for a still photo, and keeps the count after going back', async () => {
  const app = await openSelfie({ face: { subject: 'still_photo' } });
  await findHeading('We did not see you blink');
  await setScenario(app.face, { subject: 'no_face' });

  await pressButton('Back');
  await pressButton('Go back');
  await pressButton('Continue');
  await readIdCard();

  expect(await screen.findByText('Attempt 2 of 3')).toBeOnTheScreen();
});

it('starts the blink again after the background, without using an attempt', async () => {
  const app = await openSelfie({ face: { pausedStage: 'open_eyes' } });
  await findHeading('Open your eyes');

  await setScenario(app.device, { lifecycleState: 'background' });
  await setScenario(app.face, { pausedStage: 'hold_still' });
  await setScenario(app.device, { lifecycleState: 'active' });

  expect(await findHeading('Hold still')).toBeOnTheScreen();
  expect(screen.getByText('Attempt 1 of 3')).toBeOnTheScreen();
});

it('goes on without the holder claim when the portrait cannot be decoded', async () => {
  const app = await openSelfie({ chip: { document: 'undecodablePortrait' } });
  await findHeading('The photo on your chip cannot be used');

  await pressButton('Go on without the selfie');

  expect(await sendAndGetClaims(app)).toEqual([{ ...age, result: true }]);
});

it('lets a holder who is never framed go on without the holder claim', async () => {
  const app = await openSelfie({ face: { subject: 'no_face' } });
  await findHeading('Put your face in the oval');

  await pressButton('Go on without the selfie');

  expect(await sendAndGetClaims(app)).toEqual([{ ...age, result: true }]);
});

it('offers to decline when the holder claim is the only one and the portrait has no face', async () => {
  const app = await openSelfie({ face: { modelState: 'no_face' } }, [holder]);

  await pressButton('Decline the request');

  expect(await listRows(app)).toMatchObject([{ status: 'refused' }]);
});

it('loads the models again after a failure, without using an attempt', async () => {
  const app = await openSelfie({ face: { modelState: 'model_failure' } });
  await findHeading('The face check could not run');
  await setScenario(app.face, { modelState: 'ready', subject: 'no_face' });

  await pressButton('Try again');

  expect(await findHeading('Put your face in the oval')).toBeOnTheScreen();
  expect(screen.getByText('Attempt 1 of 3')).toBeOnTheScreen();
});

it('does not blame the camera when a model fails during an attempt', async () => {
  const app = await openSelfie({ face: { pausedStage: 'hold_still' } });
  await findHeading('Hold still');

  await setScenario(app.face, { modelState: 'model_failure', pausedStage: 'none' });

  expect(await findHeading('The face check could not run')).toBeOnTheScreen();
});

it('links to Settings when camera access is blocked', async () => {
  const app = await openSelfie({ camera: { permission: 'blocked' } });

  await pressButton('Open Settings');

  expect(app.device.scenario.getState().settingsOpenCount).toBe(1);
});

it('resumes when an unavailable camera comes back', async () => {
  const app = await openSelfie({ camera: { isAvailable: false } });
  await findHeading('The camera is not available');
  await setScenario(app.camera, { isAvailable: true });

  await pressButton('Try again');

  expect(await findHeading('Review and send')).toBeOnTheScreen();
});
