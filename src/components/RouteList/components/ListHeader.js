import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';

import UnfinishedRouteCard from './UnfinishedRouteCard.js';
import { unfinishedRouteAtom } from '../../../state/selectors.js';
import { spacing } from '../../../styles/theme.js';
import SignedOutNotice from '../../status/SignedOutNotice.js';
import SyncProgress from '../../status/SyncProgress.js';
import UnreadableNotice from '../../status/UnreadableNotice.js';
import UnsavedDeletionNotice from '../../status/UnsavedDeletionNotice.js';

const ListHeader = () => {
  const unfinishedRoute = useAtomValue(unfinishedRouteAtom);
  return (
    <View style={styles.header}>
      {unfinishedRoute && <UnfinishedRouteCard route={unfinishedRoute} />}
      <SignedOutNotice />
      <SyncProgress />
      <UnreadableNotice />
      <UnsavedDeletionNotice />
    </View>
  );
};

const styles = StyleSheet.create({ header: { gap: spacing.sm } });

export default ListHeader;
