import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';

import NetworkPlaceholder from './NetworkPlaceholder.js';
import { networkAtom } from '../../state/networkAtoms.js';
import ActionButton from '../common/ActionButton.js';
import EmptyState from '../common/EmptyState.js';
import Page from '../common/Page.js';

const MESSAGES = {
  Line: 'This line has no runs any more.',
  'Running times': 'No run goes this way any more.',
  Service: 'No run goes this way any more.',
  Stop: 'No run calls at this stop any more.',
};

/** Replaces the screen `title` while the network is loading, or once its subject has gone. */
const MissingPage = ({ title }) => {
  const navigation = useNavigation();
  return (
    <Page title={title}>
      {useAtomValue(networkAtom) ? (
        <EmptyState icon="map-marker-off-outline" message={MESSAGES[title]}>
          <ActionButton label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <NetworkPlaceholder />
      )}
    </Page>
  );
};

export default MissingPage;
