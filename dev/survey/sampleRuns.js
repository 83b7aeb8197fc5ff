// The runs of the sample survey. `lineIndex` selects a line of the town, which `isReversed` drives
// backwards. A run starts at the local `time` on the latest past `weekday` (0 is Sunday). The
// surveyor types the stop names on the runs with `hasNames`.
const OUTBOUND = { lineIndex: 0, direction: 'OUTBOUND' };
const INBOUND = { lineIndex: 1, namedLineIndex: 0, direction: 'INBOUND' };
const CIRCULAR = { lineIndex: 2, direction: 'LOOP' };
const CROSS_TOWN = { lineIndex: 3, direction: 'OUTBOUND' };
const SCHOOL = { lineIndex: 4, serviceType: 'SCHOOL' };

export const SAMPLE_RUNS = [
  { ...OUTBOUND, weekday: 1, time: '07:05', hasNames: true, hasCounts: true },
  { ...OUTBOUND, weekday: 2, time: '08:05', hasCounts: true },
  { ...OUTBOUND, weekday: 2, time: '13:35', missedTapIndexes: [3, 8] },
  { ...OUTBOUND, weekday: 4, time: '17:05', hasCounts: true },
  { ...OUTBOUND, weekday: 6, time: '10:20', hasCounts: true },
  { ...INBOUND, weekday: 1, time: '07:40', hasNames: true, hasCounts: true },
  { ...INBOUND, weekday: 2, time: '14:10', falseTapIndex: 2 },
  { ...INBOUND, weekday: 4, time: '17:40', hasCounts: true },
  { ...CIRCULAR, weekday: 3, time: '09:15', hasNames: true, hasCounts: true },
  { ...CIRCULAR, weekday: 3, time: '16:45', missedTapIndexes: [5] },
  { ...CIRCULAR, weekday: 0, time: '11:30', hasCounts: true },
  { ...CROSS_TOWN, weekday: 1, time: '11:00', hasNames: true },
  { ...CROSS_TOWN, weekday: 4, time: '08:30', missedTapIndexes: [2] },
  // The surveyor rode back without changing the direction, so this run is flagged.
  { ...CROSS_TOWN, weekday: 4, time: '09:05', isReversed: true, hasNames: true },
  { ...SCHOOL, session: 'AM', weekday: 3, time: '07:50', hasNames: true, hasCounts: true },
  { ...SCHOOL, session: 'AM', weekday: 5, time: '07:50', hasCounts: true },
  { ...SCHOOL, session: 'PM', weekday: 3, time: '15:25', isReversed: true, hasNames: true },
];
