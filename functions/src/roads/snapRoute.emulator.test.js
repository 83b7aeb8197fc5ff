import { buildTrack } from '../../../core/recording/buildTrack.js';
import { decodeTrack, encodeTrack } from '../../../core/track/trackCodec.js';
import { getOffsetsM } from '../../../core/track/waypoints.js';
import { simulateRide } from '../../../dev/simulation/simulateRide.js';
import { createEmulatorUser, postFunction } from '../../../dev/testing/emulators.js';
import { createSampleTown } from '../../../dev/town/createSampleTown.js';

test('snaps a noisy ride in the seeded town for an anonymous user', async () => {
  const { fixes, truth } = simulateRide(createSampleTown().lines[0], { profile: 'urban' });
  const track = encodeTrack(await buildTrack([fixes], 'MEDIUM'));
  const { idToken } = await createEmulatorUser({ isAnonymous: true });
  const { status, body } = await postFunction('snapRoute', { track }, idToken);
  expect(status).toBe(200);
  const distanceM = getOffsetsM(decodeTrack(body.track).waypoints).at(-1);
  expect(Math.abs(distanceM / truth.distanceM - 1)).toBeLessThan(0.01);
});

test('refuses a missing token, a missing track and a corrupt track', async () => {
  const { idToken } = await createEmulatorUser({ isAnonymous: true });
  expect((await postFunction('snapRoute', { track: 'AAAA' })).status).toBe(401);
  expect((await postFunction('snapRoute', {}, idToken)).status).toBe(400);
  expect((await postFunction('snapRoute', { track: 'AAAA' }, idToken)).status).toBe(400);
});
