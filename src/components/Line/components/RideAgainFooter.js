import ActionButton from '../../common/ActionButton.js';
import { useRideAgain } from '../../hooks/useRideAgain.js';
import SheetFooter from '../../layout/SheetFooter.js';

const RideAgainFooter = ({ pattern }) => {
  const rideAgain = useRideAgain();
  return (
    <SheetFooter>
      <ActionButton
        fill
        icon="record-circle-outline"
        label="Ride again"
        onPress={() => rideAgain({ patternId: pattern.id })}
      />
    </SheetFooter>
  );
};

export default RideAgainFooter;
