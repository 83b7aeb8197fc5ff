import { useAtomValue } from 'jotai';

import LineContent from './components/LineContent.js';
import { getLine } from '../../../core/network/queries.js';
import { networkAtom } from '../../state/networkAtoms.js';
import MissingPage from '../network/MissingPage.js';

/** `params` is { lineId }, with the `patternId` or the `routeId` of the run to show first. */
const LineScreen = ({ route: { params } }) => {
  const network = useAtomValue(networkAtom);
  const line = network && getLine(network, params.lineId);
  if (!line) return <MissingPage title="Line" />;
  const run = network.runsByRouteId.get(params.routeId);
  const patternId =
    params.patternId ??
    run?.patternId ??
    line.patterns.find(({ direction }) => direction === run?.direction)?.id;
  return (
    <LineContent
      network={network}
      line={line}
      initialPatternId={patternId}
      initialRouteId={run?.patternId === null ? run.route.id : null}
    />
  );
};

export default LineScreen;
