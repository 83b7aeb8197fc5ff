import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';

import UnfinishedRouteCard from './UnfinishedRouteCard.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { unreadableRouteCountAtom } from '../../../state/atoms.js';
import { unfinishedRouteAtom } from '../../../state/selectors.js';
import { spacing } from '../../../styles/theme.js';
import Notice from '../../common/Notice.js';
import SignedOutNotice from '../../status/SignedOutNotice.js';
import SyncProgress from '../../status/SyncProgress.js';

const ListHeader = () => {
  const unfinishedRoute = useAtomValue(unfinishedRouteAtom);
  const unreadableCount = useAtomValue(unreadableRouteCountAtom);
  return (
    <View style={styles.header}>
      {unfinishedRoute && <UnfinishedRouteCard route={unfinishedRoute} />}
      <SignedOutNotice />
      <SyncProgress />
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          icon="database-alert-outline"
          title={`${formatCount(unreadableCount, 'saved route')} cannot be read`}
          message="Nothing has been deleted. Restart or update Stoptrace to try again."
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ header: { gap: spacing.sm } });

export default ListHeader;
