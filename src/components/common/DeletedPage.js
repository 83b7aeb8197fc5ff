import { useNavigation } from '@react-navigation/native';

import ActionButton from './ActionButton.js';
import EmptyState from './EmptyState.js';
import Page from './Page.js';

/** Replaces a screen whose route, or whose stop if `isStop` is set, no longer exists. */
const DeletedPage = ({ isStop }) => {
  const navigation = useNavigation();
  return (
    <Page title={isStop ? 'Stop' : 'Route'}>
      <EmptyState
        icon="delete-empty-outline"
        message={`This ${isStop ? 'stop' : 'route'} has been deleted.`}>
        <ActionButton
          label={isStop ? 'Back to the route' : 'Back to routes'}
          onPress={isStop ? navigation.goBack : navigation.popToTop}
        />
      </EmptyState>
    </Page>
  );
};

export default DeletedPage;
