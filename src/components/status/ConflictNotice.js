import { useNavigation } from '@react-navigation/native';

import { useConflictVersions } from './useConflictVersions.js';
import { describeEditError } from '../../../core/route/describeEditError.js';
import Notice from '../common/Notice.js';
import { useServices } from '../hooks/useServices.js';

const ConflictNotice = ({ routeId }) => {
  const navigation = useNavigation();
  const { snackbar, sync } = useServices();
  const { original, copy } = useConflictVersions(routeId);
  const content = original
    ? {
        title: 'Changed on two devices',
        message: 'Both versions are safe.',
        action: {
          label: 'Compare versions',
          onPress: () => navigation.navigate('CompareVersions', { routeId }),
        },
      }
    : {
        title: 'The original route was deleted',
        message: 'This copy has changes that it did not have. Keep it, or delete it too.',
        action: {
          label: 'Keep route',
          onPress: () =>
            snackbar.runWithRetry(() => sync.keepConflictCopy(copy.id), describeEditError),
        },
      };
  return <Notice tone="warning" icon="call-split" {...content} />;
};

export default ConflictNotice;
