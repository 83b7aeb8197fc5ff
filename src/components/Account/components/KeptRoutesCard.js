import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import { formatCount } from '../../../../core/text/formatQuantity.js';
import {
  keptOwnerLabelAtom,
  keptRecordCountsAtom,
  keptRouteCountAtom,
} from '../../../state/ownershipAtoms.js';
import Card from '../../common/Card.js';
import ListRow from '../../common/ListRow.js';
import RemoveKeptRoutesDialog from '../../common/RemoveKeptRoutesDialog.js';

/** What the last account kept on this device when it signed out. */
const KeptRoutesCard = () => {
  const { colors } = useTheme();
  const routeCount = useAtomValue(keptRouteCountAtom);
  const { syncedOtherCount } = useAtomValue(keptRecordCountsAtom);
  const ownerLabel = useAtomValue(keptOwnerLabelAtom);
  const [isRemoving, setIsRemoving] = useState(false);
  if (routeCount + syncedOtherCount === 0) return null;
  return (
    <Card>
      <ListRow
        icon="lock-outline"
        title={`${routeCount > 0 ? formatCount(routeCount, 'route') : 'Line, stop and agency details'} of ${ownerLabel}`}
        description="Open to view and export until another account signs in. Sign in to make changes."
      />
      <ListRow
        icon="cellphone-remove"
        color={colors.error}
        title="Remove from this device"
        right={null}
        onPress={() => setIsRemoving(true)}
      />
      {isRemoving && <RemoveKeptRoutesDialog onClose={() => setIsRemoving(false)} />}
    </Card>
  );
};

export default KeptRoutesCard;
