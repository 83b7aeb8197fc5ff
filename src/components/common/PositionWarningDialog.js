import AppDialog from './AppDialog.js';
import TextButton from './TextButton.js';
import { formatCoordinates } from '../../../core/text/formatQuantity.js';
import { useFormatters } from '../hooks/useFormatters.js';

function describeWarning({ code, distanceM, swappedPoint, neighbor }, formatDistance) {
  if (neighbor) {
    const relation = code === 'AFTER_NEXT' ? 'after' : 'before';
    return {
      title: 'Out of order',
      message: `The bus reached this position ${relation} stop ${neighbor.seq}, so the distance between the two stops would be zero.`,
    };
  }
  const distanceText = `This position is ${formatDistance(distanceM)} from the path of the bus.`;
  if (!swappedPoint) return { title: 'Far from the path', message: distanceText };
  return {
    title: 'Latitude and longitude look swapped',
    message: `${distanceText} Did you mean ${formatCoordinates(swappedPoint)}?`,
  };
}

/** Asks about a `warning` of checkStopPosition. `onConfirm` receives the swapped point, if chosen. */
const PositionWarningDialog = ({ warning, onConfirm, onCancel }) => (
  <AppDialog
    {...describeWarning(warning, useFormatters().formatDistance)}
    onDismiss={onCancel}
    actions={
      <>
        <TextButton label="Keep editing" onPress={onCancel} />
        <TextButton label="Save anyway" onPress={onConfirm} />
        {warning.swappedPoint && (
          <TextButton label="Swap and save" onPress={() => onConfirm(warning.swappedPoint)} />
        )}
      </>
    }
  />
);

export default PositionWarningDialog;
