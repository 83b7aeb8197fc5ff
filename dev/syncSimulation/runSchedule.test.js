import { range, sumBy } from 'es-toolkit';

import { runSchedule } from './runSchedule.js';

test.each([1, 21, 41])('20 schedules from seed %d keep every guarantee', async (firstSeed) => {
  const results = [];
  for (const seed of range(firstSeed, firstSeed + 20)) {
    const { violation, counts } = await runSchedule(seed);
    expect({ seed, violation }).toEqual({ seed, violation: null });
    results.push(counts);
  }
  for (const name of ['undos', 'conflict copies', 'uploads', 'lost messages', 'kills']) {
    expect(sumBy(results, (counts) => counts[name])).toBeGreaterThan(5);
  }
});

test('a seed determines its schedule', async () => {
  expect(await runSchedule(7)).toEqual(await runSchedule(7));
});
