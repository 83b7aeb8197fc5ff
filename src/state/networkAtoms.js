import { isEqual } from 'es-toolkit';
import { atom } from 'jotai/vanilla';
import { selectAtom } from 'jotai/vanilla/utils';

import { canEditAtom } from './accessAtoms.js';
import { lineRecordsAtom, routesByIdAtom, sharedStopRecordsAtom } from './selectors.js';
import { isBlankRecord } from '../../core/network/recordGroups.js';
import { assignLineColors } from '../../core/network/service/lineColors.js';

const { compare: compareText } = new Intl.Collator(undefined, { numeric: true });
const compareNames = (first, second) =>
  compareText(first.name, second.name) || (first.id < second.id ? -1 : 1);

/** What the network is derived from. */
export const networkInputAtom = atom((get) => ({
  routesById: get(routesByIdAtom),
  lineRecordsById: get(lineRecordsAtom),
  stopRecordsById: get(sharedStopRecordsAtom),
}));

/** The latest network that was built, or null until there is one for the current viewer. */
export const networkAtom = atom(null);

/** Why the latest build failed, or null. */
export const networkErrorAtom = atom(null);

export const linesAtom = atom((get) =>
  [...(get(networkAtom)?.linesById.values() ?? [])].sort(compareNames)
);

/** The shared stops at which a pattern calls, by name. */
export const listedStopsAtom = atom((get) => {
  const network = get(networkAtom);
  const stops = get(linesAtom)
    .flatMap(({ patterns }) => patterns)
    .flatMap((pattern) => pattern.stops.map(({ stopId }) => network.stopsById.get(stopId)));
  return [...new Set(stops)].sort(compareNames);
});

/** The result of assignLineColors. It keeps its identity until a colour changes. */
export const lineColorsAtom = selectAtom(
  networkAtom,
  (network) => assignLineColors(network?.linesById ?? new Map()),
  isEqual
);

/** The LINE and SHARED_STOP records that no run uses, and that have not been erased. */
export const unusedRecordsAtom = atom((get) => {
  const network = get(networkAtom);
  if (!network) return [];
  const items = [...network.linesById.values(), ...network.stopsById.values()];
  const usedIds = new Set(items.flatMap(({ records }) => records.map(({ id }) => id)));
  return [...get(lineRecordsAtom).values(), ...get(sharedStopRecordsAtom).values()]
    .filter((record) => !usedIds.has(record.id) && !isBlankRecord(record))
    .filter(get(canEditAtom));
});
