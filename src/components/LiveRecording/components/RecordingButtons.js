import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import LargeButton from './LargeButton.js';
import { describeRecordingError } from '../../../../core/recording/describeRecordingError.js';
import {
  getAccessProblem,
  requestForegroundAccess,
} from '../../../services/location/locationAccess.js';
import { spacing } from '../../../styles/theme.js';
import LocationAccessDialog from '../../LocationAccess/LocationAccessDialog.js';
import ActionButton from '../../common/ActionButton.js';
import { useServices } from '../../hooks/useServices.js';

const RecordingButtons = ({ isPaused, onFinish }) => {
  const { colors } = useTheme();
  const { location, recorder, snackbar } = useServices();
  const [accessProblem, setAccessProblem] = useState(null);
  const runWithRetry = (operation) => snackbar.runWithRetry(operation, describeRecordingError);

  // Never retried, because a second call would record a later time. The recorder keeps a stop
  // that it could not write, and LiveStatus offers to write it again.
  const addStop = () =>
    recorder.addStop().catch((error) => {
      if (error.code !== 'STORAGE_WRITE_FAILED') {
        snackbar.showMessage(describeRecordingError(error));
      }
    });

  async function resumeRecording() {
    const problem = getAccessProblem(await requestForegroundAccess(location));
    if (problem) setAccessProblem(problem);
    else await recorder.resume();
  }

  return (
    <>
      {isPaused ? (
        <LargeButton
          key="resume"
          icon="play"
          label="Resume"
          color={colors.onPrimary}
          backgroundColor={colors.primary}
          onPress={() => runWithRetry(resumeRecording)}
        />
      ) : (
        <LargeButton
          key="addStop"
          icon="bus-stop"
          label="Add Stop"
          color={colors.onAccent}
          backgroundColor={colors.accent}
          onPress={addStop}
        />
      )}
      <View style={styles.row}>
        <ActionButton
          fill
          variant="secondary"
          icon="pause"
          label="Pause"
          disabled={isPaused}
          onPress={() => runWithRetry(recorder.pause)}
        />
        <ActionButton
          fill
          variant="secondary"
          icon="flag-checkered"
          label="Finish"
          onPress={onFinish}
        />
      </View>
      {accessProblem && (
        <LocationAccessDialog problem={accessProblem} onClose={() => setAccessProblem(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.md } });

export default memo(RecordingButtons);
