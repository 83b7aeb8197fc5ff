import { useNavigation } from '@react-navigation/native';

import IconAction from '../common/IconAction.js';

/** Opens Export for the routes of `runs`, with `format` chosen. */
const ShareAction = ({ runs, format = 'STOP_LIST' }) => {
  const navigation = useNavigation();
  return (
    <IconAction
      icon="share-variant"
      label="Export"
      disabled={runs.length === 0}
      onPress={() =>
        navigation.navigate('Export', { routeIds: runs.map(({ route }) => route.id), format })
      }
    />
  );
};

export default ShareAction;
