import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../../App.js';
import { createFinishedRoute } from '../../../dev/testing/createFinishedRoute.js';
import { createTestDevice } from '../../../dev/testing/createTestDevice.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

const pressElement = (element) => act(async () => fireEvent.press(element));

test('Settings erases what an exported and deleted route has left', async () => {
  const services = await createTestDevice({ maps: { MapView: null } });
  await services.settings.updateSettings({ safetyAccepted: true });
  const [{ id }] = await services.routes.addRoutes([createFinishedRoute()]);
  await services.exporter.createFile([id], { format: 'CSV' });
  await services.routes.deleteRoute(id);
  jest.useFakeTimers();
  render(<App services={services} />);

  await pressElement(await screen.findByLabelText('Settings'));
  await pressElement(await screen.findByText('1 line and 3 stops with no route left'));
  await pressElement(await screen.findByText('Erase'));
  expect(await screen.findByText('Unused details erased')).toBeTruthy();
  expect(screen.queryByText('Erase unused details')).toBeNull();
});
