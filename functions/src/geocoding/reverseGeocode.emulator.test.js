import { createEmulatorUser, postFunction } from '../../../dev/testing/emulators.js';
import { createSampleTown } from '../../../dev/town/createSampleTown.js';

const { stops } = createSampleTown().lines[0].properties;
const points = stops.map(({ lat, lon }) => ({ lat, lon }));

test('names a whole line in one call for an anonymous user', async () => {
  const { idToken } = await createEmulatorUser({ isAnonymous: true });
  const { status, body } = await postFunction('reverseGeocode', { points }, idToken);
  expect(status).toBe(200);
  expect(body.results).toMatchObject(
    stops.map(({ name }) => ({ name: expect.stringMatching(/ (at|near) /), mappedStopName: name }))
  );
});

test('refuses a missing token, a coordinate out of range and too many points', async () => {
  const { idToken } = await createEmulatorUser({ isAnonymous: true });
  const getStatus = async (body, token) =>
    (await postFunction('reverseGeocode', body, token)).status;
  expect(await getStatus({ points })).toBe(401);
  expect(await getStatus({ points: [{ lat: 91, lon: 0 }] }, idToken)).toBe(400);
  expect(await getStatus({ points: Array(401).fill(points[0]) }, idToken)).toBe(400);
});
