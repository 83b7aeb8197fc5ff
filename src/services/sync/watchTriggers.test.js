import { noop } from 'es-toolkit';

import { createFakeCloudStore } from '../../../dev/testing/createFakeCloudStore.js';
import { createTestDevice } from '../../../dev/testing/createTestDevice.js';
import { signInTestDevice } from '../../../dev/testing/signInTestDevice.js';

const EMPTY_PAGE = {
  results: [],
  records: [],
  tracks: [],
  cursor: 0,
  hasMore: false,
  remainingCount: 0,
};

test('a failed listener is restarted, and changes that it missed are pulled', async () => {
  const watchChangeSequence = jest.fn(() => noop);
  const callFunction = jest.fn(async () => EMPTY_PAGE);
  const cloudStore = { ...createFakeCloudStore(), watchChangeSequence };
  const device = await createTestDevice({ cloudStore, callFunction });
  device.network.setValue(true);
  await signInTestDevice(device, 'user-1');
  await device.clock.advance();

  const [, , onError] = watchChangeSequence.mock.calls[0];
  onError(new Error('resource-exhausted'));
  await device.clock.advance(600000);

  expect(watchChangeSequence).toHaveBeenCalledTimes(2);
  expect(callFunction).toHaveBeenCalledTimes(2);
});
