import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';

import ActionButton from './ActionButton.js';
import { unfinishedRouteAtom } from '../../state/selectors.js';

/** Only one route is recorded at a time, so it reopens an unfinished one. */
const NewRouteButton = () => {
  const navigation = useNavigation();
  const [icon, label, screenName] = useAtomValue(unfinishedRouteAtom)
    ? ['record-circle-outline', 'Open recording', 'LiveRecording']
    : ['plus', 'New route', 'RecordingSetup'];
  return <ActionButton icon={icon} label={label} onPress={() => navigation.navigate(screenName)} />;
};

export default NewRouteButton;
