import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { deriveStopId } from '../../../../core/route/deriveStopId.js';
import { getCompassPoint } from '../../../../core/text/formatHeading.js';
import { spacing } from '../../../styles/theme.js';
import ConfirmDialog from '../../common/ConfirmDialog.js';
import RadioRow from '../../common/RadioRow.js';
import { useEditFeedback } from '../../hooks/useEditFeedback.js';
import { useFormatters } from '../../hooks/useFormatters.js';

/** Returns, for example, "east, between stops 3 and 4". */
function describePass({ bearingDeg, time }, stops) {
  const heading = getCompassPoint(bearingDeg);
  const earlierCount = stops.filter(({ passingTime }) => passingTime <= time).length;
  if (stops.length === 0) return heading;
  if (earlierCount === 0) return `${heading}, before stop 1`;
  if (earlierCount === stops.length) return `${heading}, after stop ${earlierCount}`;
  return `${heading}, between stops ${earlierCount} and ${earlierCount + 1}`;
}

/** Confirms a new stop on one of `passes`, and calls `onInserted` with its id. */
const InsertStopDialog = ({ route, passes, onInserted, onClose }) => {
  const { formatTime } = useFormatters();
  const { runEdit } = useEditFeedback();
  const isAmbiguous = passes.length > 1;
  const [selectedPass, setSelectedPass] = useState(isAmbiguous ? null : passes[0]);
  const formatPassTime = ({ time }) => formatTime(time, route.utcOffsetMinutes);

  function handleConfirm() {
    onClose();
    runEdit(async (editor) => {
      const edit = await editor.insertStop(route.id, selectedPass);
      onInserted(deriveStopId(route, selectedPass.time));
      return edit;
    });
  }

  return (
    <ConfirmDialog
      title="Insert a stop here?"
      message={
        isAmbiguous
          ? `The bus passed here ${passes.length === 2 ? 'twice' : `${passes.length} times`}. Which pass?`
          : `The bus passed here at ${formatPassTime(passes[0])}, heading ${describePass(passes[0], route.stops)}.`
      }
      confirmLabel="Insert"
      disabled={!selectedPass}
      onConfirm={handleConfirm}
      onCancel={onClose}>
      {isAmbiguous && (
        <View role="radiogroup" aria-label="Pass" style={styles.passes}>
          {passes.map((pass, index) => (
            <RadioRow
              key={index}
              title={formatPassTime(pass)}
              description={`Heading ${describePass(pass, route.stops)}`}
              selected={pass === selectedPass}
              onPress={() => setSelectedPass(pass)}
            />
          ))}
        </View>
      )}
    </ConfirmDialog>
  );
};

const styles = StyleSheet.create({ passes: { marginHorizontal: -spacing.lg } });

export default InsertStopDialog;
