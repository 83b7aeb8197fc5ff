import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../../App.js';
import { createTestDevice } from '../../../dev/testing/createTestDevice.js';
import { createSurvey, tapAlong } from '../../../dev/testing/planarRuns.js';
import { networkAtom, networkErrorAtom } from '../../state/networkAtoms.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

async function pressElement(elementPromise) {
  const element = await elementPromise;
  await act(async () => fireEvent.press(element));
}

async function renderSurvey(runs = [tapAlong(0, 600, 1200), tapAlong(0, 1200)]) {
  const survey = createSurvey(await createTestDevice({ maps: { MapView: null } }));
  await survey.settings.updateSettings({ safetyAccepted: true });
  for (const corners of runs) await survey.addRun(corners);
  await survey.transitNetwork.getNetwork();
  jest.useFakeTimers();
  render(<App services={survey} />);
  return survey;
}

test('a line, a shared stop and running times work with the native renderer', async () => {
  await renderSurvey();
  await pressElement(screen.findByLabelText('Lines'));
  await pressElement(screen.findByText('15 Belmont'));
  await pressElement(screen.findByLabelText(/^Open stop 2, Stop 2, Stopped on 1 of 2 runs/));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Mill');
  await pressElement(screen.findByLabelText('Save'));
  await pressElement(screen.findByLabelText('Running times'));
  const layout = { width: 360, height: 600 };
  fireEvent(await screen.findByLabelText('Loading'), 'layout', { nativeEvent: { layout } });
  expect(await screen.findByLabelText(/^Mill; Typical: 1:10; Range: 1:00–1:20/)).toBeVisible();
});

test('a network that could not be built offers Retry', async () => {
  const { store } = await renderSurvey();
  await pressElement(screen.findByLabelText('Stops'));
  act(() => store.set(networkAtom, null));
  expect(screen.getByText('Working out lines and stops')).toBeVisible();
  act(() => store.set(networkErrorAtom, new Error('The build failed')));
  await pressElement(screen.findByLabelText('Retry'));
  expect(await screen.findByText('3 stops')).toBeVisible();
});

test.each([
  ['Timed on 1 of 2 runs', [0, 600, 1200]],
  ['Timed from parts of 2 runs', [300, 600, 1200]],
])('a line with a partial run says “%s”', async (expectedText, eastsM) => {
  await renderSurvey([tapAlong(0, 300, 600), tapAlong(...eastsM)]);
  await pressElement(screen.findByLabelText('Lines'));
  await pressElement(screen.findByText('15 Belmont'));
  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('a feed whose runs are all left out is not reported as ready', async () => {
  await renderSurvey([tapAlong(0, 600)]);
  await pressElement(screen.findByLabelText('Lines'));
  await pressElement(screen.findByText('15 Belmont'));
  await pressElement(screen.findByLabelText(/^1\srun$/));
  await pressElement(screen.findByLabelText(/^Leave out/));
  await pressElement(screen.findByLabelText('Export'));
  await pressElement(screen.findByText('GTFS feed'));
  await pressElement(screen.findByLabelText('Continue'));
  expect(await screen.findByText(/not counted on a line will be left out/)).toBeVisible();
  expect(screen.queryByText(/^Every stop has a name/)).toBeNull();
});

test('an open stop keeps its typed text when the run that gave it its id is deleted', async () => {
  const survey = await renderSurvey();
  await pressElement(screen.findByLabelText('Lines'));
  await pressElement(screen.findByText('15 Belmont'));
  await pressElement(screen.findByLabelText(/^Open stop 3,/));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Quay');
  await act(async () => {
    await survey.routes.deleteRoute((await survey.getStop(1200)).visits[0].routeId);
    await survey.transitNetwork.getNetwork();
  });
  await pressElement(screen.findByLabelText('Save'));
  expect(await screen.findByLabelText(/^Open stop 2, Quay/)).toBeVisible();
});
