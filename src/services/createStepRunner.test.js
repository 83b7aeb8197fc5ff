import { createStore } from 'jotai/vanilla';

import { createStepRunner } from './createStepRunner.js';
import { createFakeClock, flushPromises } from '../../dev/testing/createFakeClock.js';
import { createFinishedRoute } from '../../dev/testing/createFinishedRoute.js';
import { createTestDevice } from '../../dev/testing/createTestDevice.js';

test('the screen draws after a long last step, before the caller continues', async () => {
  const clock = createFakeClock();
  function* takeLongLastStep() {
    yield;
    clock.setTime(clock.now() + 100);
    return 'result';
  }
  const onResult = jest.fn();
  createStepRunner({ store: createStore(), clock })(takeLongLastStep()).then(onResult);
  await flushPromises();
  expect(onResult).not.toHaveBeenCalled();
  await clock.advance();
  expect(onResult).toHaveBeenCalledWith('result');
});

test('the screen draws while a long track is encoded', async () => {
  const { clock, keyValueStore, routes, stop } = await createTestDevice();
  stop();
  let time = clock.now();
  jest.spyOn(clock, 'now').mockImplementation(() => (time += 100));
  const schedule = jest.spyOn(clock, 'schedule').mockImplementation((callback) => {
    const timer = setImmediate(callback);
    return () => clearImmediate(timer);
  });
  let pauseCount;
  keyValueStore.beforeWrite = () => (pauseCount ??= schedule.mock.calls.length);
  await routes.addRoutes([createFinishedRoute({ waypointCount: 20000 })]);
  expect(pauseCount).toBeGreaterThanOrEqual(4);
});
