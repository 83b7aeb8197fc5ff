import { getHeadsign } from '../../../core/network/queries.js';
import { formatDirection } from '../../../core/text/routeLabels.js';
import { isolateDirection } from '../../../core/text/typography.js';

/** Returns "Inbound", "Inbound branch" or "Inbound branch 2". */
export function formatPatternName(line, pattern) {
  if (!pattern.isBranch) return formatDirection(pattern);
  const branches = line.patterns.filter(
    ({ isBranch, direction }) => isBranch && direction === pattern.direction
  );
  const suffix = branches.length > 1 ? ` ${branches.indexOf(pattern) + 1}` : '';
  return `${formatDirection(pattern)} branch${suffix}`;
}

/** Returns "Inbound to Market Green" or "Loop from Market Green". */
export function formatPatternTitle(network, line, pattern) {
  const name = formatPatternName(line, pattern);
  const headsign = getHeadsign(network, pattern);
  if (!headsign) return name;
  const isClosed =
    pattern.stops.length > 1 && pattern.stops[0].stopId === pattern.stops.at(-1).stopId;
  return `${name} ${isClosed ? 'from' : 'to'} ${isolateDirection(headsign)}`;
}
