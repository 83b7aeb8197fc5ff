import { computeChecksumInSteps, computeTextChecksum } from './checksum.js';
import { completeSteps } from '../completeSteps.js';

// Stored revisions, upload results and backups hold these checksums.
test('checksums equal those that earlier releases stored, also across steps', () => {
  expect(['', 'Mill Road', '駅🚌'.repeat(20000)].map(computeTextChecksum)).toEqual([
    0, 4066465476, 3697568362,
  ]);
  expect(completeSteps(computeChecksumInSteps(Uint8Array.of(255, 0, 128), 4e9))).toBe(3725548325);
});

test('a megabyte takes many steps', () => {
  expect([...computeChecksumInSteps(new Uint8Array(1e6))].length).toBeGreaterThan(10);
});
