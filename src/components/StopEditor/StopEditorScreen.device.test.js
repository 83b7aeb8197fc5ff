import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../../App.js';
import { createFinishedRoute } from '../../../dev/testing/createFinishedRoute.js';
import { createTestDevice } from '../../../dev/testing/createTestDevice.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

const pressElement = (element) => act(async () => fireEvent.press(element));

test('a stop is edited from Route Review with the native renderer', async () => {
  const services = await createTestDevice({ maps: { MapView: null } });
  await services.settings.updateSettings({ safetyAccepted: true });
  await services.routes.addRoutes([createFinishedRoute()]);
  jest.useFakeTimers();
  render(<App services={services} />);

  await pressElement(await screen.findByText('15 Belmont'));
  await pressElement(await screen.findByLabelText(/^Edit stop 2,/));
  fireEvent.changeText(await screen.findByLabelText('Passing time'), '7.45');
  await pressElement(screen.getByLabelText('Save'));
  expect(await screen.findByLabelText('Edit stop 2, Stop 2, 07:45:00, 1.0 km, 2:10')).toBeVisible();
});
