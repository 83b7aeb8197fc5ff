import { useNavigation } from '@react-navigation/native';

import ActionButton from './ActionButton.js';
import EmptyState from './EmptyState.js';
import Page from './Page.js';

/** Replaces a screen whose `routeCount` routes, or whose stop if `isStop` is set, no longer exist. */
const DeletedPage = ({ isStop, routeCount = 1 }) => {
  const navigation = useNavigation();
  const noun = isStop ? 'Stop' : 'Route';
  const [title, message] =
    routeCount > 1
      ? ['Routes', 'These routes have been deleted.']
      : [noun, `This ${noun.toLowerCase()} has been deleted.`];
  return (
    <Page title={title}>
      <EmptyState icon="delete-empty-outline" message={message}>
        <ActionButton
          label={isStop ? 'Back to the route' : 'Back to routes'}
          onPress={isStop ? navigation.goBack : navigation.popToTop}
        />
      </EmptyState>
    </Page>
  );
};

export default DeletedPage;
