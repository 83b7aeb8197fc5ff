import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';

import { networkAtom } from '../../../state/networkAtoms.js';
import PillChip from '../../common/PillChip.js';
import StopNameField from '../../common/StopNameField.js';

/** The name of a run's stop. If other runs share the stop, it leads to the name that all of them show. */
const NameField = ({ route, stop, ...inputProps }) => {
  const navigation = useNavigation();
  const sharedStop = useAtomValue(networkAtom)?.stopsById.get(stop.sharedStopId);
  const isShared = sharedStop?.visits.some(({ routeId }) => routeId !== route.id);
  const automaticName = sharedStop?.manualName ?? stop.geocodedName ?? `Stop ${stop.seq}`;
  return (
    <StopNameField
      stop={stop}
      detail={isShared && 'on this run'}
      placeholder={stop.manualName === null ? stop.name : automaticName}
      {...inputProps}>
      {isShared && (
        <PillChip
          icon="transit-connection-variant"
          label="Edit for all runs"
          onPress={() => navigation.navigate('SharedStop', { sharedStopId: sharedStop.id })}
        />
      )}
    </StopNameField>
  );
};

export default NameField;
