import { useAtomValue } from 'jotai';

import { settingsAtom } from '../../state/atoms.js';
import Notice from '../common/Notice.js';

/** Says why stops of `route` keep their numbers while lookups are disabled. */
const NamingNotice = ({ route }) => {
  const { lookupEnabled } = useAtomValue(settingsAtom);
  if (lookupEnabled || route.stops.every((stop) => stop.nameSource !== 'FALLBACK')) return null;
  return (
    <Notice
      tone="info"
      icon="map-marker-off-outline"
      message="Stops get no street names while Look up stop names is off in Settings."
    />
  );
};

export default NamingNotice;
