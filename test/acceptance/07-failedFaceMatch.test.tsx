import { screen } from '@testing-library/react-native';

import { sampleClaims } from '../../dev/specimens/sampleRequests';
import { pressButton, renderApp } from '../support/renderApp';
import {
  findHeading,
  getPostedAnswers,
  listRows,
  readCardForRequest,
} from '../support/verifySteps';

it('abandons the request and logs a failure after a different face is presented 3 times', async () => {
  const app = await renderApp({
    prepare: ({ face }) => face.scenario.setState({ subject: 'other_person' }),
  });
  await readCardForRequest(app, { claims: [sampleClaims.age, sampleClaims.holder] });

  for (const attemptsLeft of ['2 attempts left', '1 attempt left']) {
    await findHeading('That did not match your photo');
    expect(screen.getByText(attemptsLeft)).toBeOnTheScreen();
    await pressButton('Try again');
  }

  expect(await findHeading('We could not confirm it is you')).toBeOnTheScreen();
  const rows = await listRows(app);
  expect(rows).toMatchObject([{ type: 'verify', status: 'failed' }]);
  expect(rows[0].faceMatchScore).toBeLessThan(0.8);
  expect(getPostedAnswers(app)).toEqual([]);
});
