import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { View } from 'react-native';

import { unfinishedRouteAtom } from '../../../state/selectors.js';
import { sizes, spacing } from '../../../styles/theme.js';
import ActionButton from '../../common/ActionButton.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';

/** The floating button. Only one route is recorded at a time, so it reopens an unfinished one. */
const NewRouteButton = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const [icon, label, screenName] = useAtomValue(unfinishedRouteAtom)
    ? ['record-circle-outline', 'Open recording', 'LiveRecording']
    : ['plus', 'New route', 'RecordingSetup'];
  return (
    <View style={styles.container}>
      <ActionButton icon={icon} label={label} onPress={() => navigation.navigate(screenName)} />
    </View>
  );
};

const useStyles = createStylesHook(({ floatingShadow }) => ({
  container: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    maxWidth: '90%',
    borderRadius: sizes.button / 2,
    boxShadow: floatingShadow,
  },
}));

export default NewRouteButton;
