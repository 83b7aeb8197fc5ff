import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import EarlierStops from './EarlierStops.js';
import LiveStatistics from './LiveStatistics.js';
import PassengerCounters from './PassengerCounters.js';
import RecordingButtons from './RecordingButtons.js';
import StopBanner from './StopBanner.js';
import { radii, sizes, spacing } from '../../../styles/theme.js';
import MessageArea from '../../common/MessageArea.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.js';
import { useSetting } from '../../hooks/useSetting.js';

/** Anchored to the bottom edge, so that nothing above the buttons can move them. */
const ControlSheet = ({ route, onPressStop, onFinish }) => {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const countsPassengers = useSetting('countsPassengers').value;
  return (
    <SafeAreaView
      edges={isWideLayout ? ['top', 'right', 'bottom'] : ['left', 'right', 'bottom']}
      style={[styles.sheet, isWideLayout ? styles.sidePanel : styles.bottomSheet]}>
      {isWideLayout && <EarlierStops route={route} onPressStop={onPressStop} />}
      <MessageArea />
      <StopBanner route={route} onPressStop={onPressStop} />
      <View style={styles.controls}>
        {countsPassengers && <PassengerCounters route={route} />}
        <LiveStatistics route={route} />
        <RecordingButtons isPaused={route.state === 'PAUSED'} onFinish={onFinish} />
      </View>
    </SafeAreaView>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  sheet: { backgroundColor: colors.surface, overflow: 'hidden' },
  bottomSheet: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  sidePanel: { width: sizes.sidePanel, justifyContent: 'flex-end' },
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));

export default ControlSheet;
