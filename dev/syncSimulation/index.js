// Usage: npm run simulate:sync -- [--runs 10000] [--seed 1]
import { parseArgs } from 'node:util';

import { runSchedule } from './runSchedule.js';

const { values } = parseArgs({
  options: { runs: { type: 'string', default: '1000' }, seed: { type: 'string', default: '1' } },
});
const [runCount, firstSeed] = [values.runs, values.seed].map(Number);
if (!Number.isSafeInteger(runCount) || runCount < 1 || !Number.isSafeInteger(firstSeed)) {
  console.error('--runs must be a positive integer, and --seed an integer');
  process.exit(2);
}

const totals = {};
let seed = firstSeed;
// Node exits without a message when a top-level await can never settle.
process.on('beforeExit', () => {
  if (seed < firstSeed + runCount) console.error(`The schedule with seed ${seed} never completes.`);
});
for (; seed < firstSeed + runCount; seed++) {
  const { violation, trace, counts } = await runSchedule(seed);
  if (violation) {
    console.error(`${trace.join('\n')}\n\n${violation.stack}`);
    console.error(`Repeat with: npm run simulate:sync -- --runs 1 --seed ${seed}`);
    process.exit(1);
  }
  for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
  const doneCount = seed - firstSeed + 1;
  if (doneCount % 1000 === 0) console.log(`${doneCount} of ${runCount} schedules`);
}
const summary = Object.entries(totals).map(([name, count]) => `${count} ${name}`);
console.log(`No violation in ${runCount} schedules: ${summary.join(', ')}.`);
