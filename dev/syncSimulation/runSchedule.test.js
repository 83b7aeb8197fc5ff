import { range, sumBy } from 'es-toolkit';

import { runSchedule } from './runSchedule.js';

test.each([1, 101, 201])('100 schedules from seed %d keep every invariant', async (firstSeed) => {
  const results = [];
  for (const seed of range(firstSeed, firstSeed + 100)) {
    const { violation, counts } = await runSchedule(seed);
    expect({ seed, violation }).toEqual({ seed, violation: null });
    results.push(counts);
  }
  for (const name of ['conflict copies', 'lost messages', 'kills']) {
    expect(sumBy(results, (counts) => counts[name])).toBeGreaterThan(50);
  }
});

test('a seed determines its schedule', async () => {
  expect(await runSchedule(7)).toEqual(await runSchedule(7));
});
