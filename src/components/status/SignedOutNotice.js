import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';

import { formatCount } from '../../../core/text/formatQuantity.js';
import { expiredAccountAtom } from '../../state/accountAtoms.js';
import { keptOwnerLabelAtom, keptRouteCountAtom } from '../../state/ownershipAtoms.js';
import Notice from '../common/Notice.js';

/** For Route List: says that the session has ended, and whose routes are listed. */
const SignedOutNotice = () => {
  const navigation = useNavigation();
  const hasExpired = useAtomValue(expiredAccountAtom) !== null;
  const keptCount = useAtomValue(keptRouteCountAtom);
  const keptText = `${formatCount(keptCount, 'route')} of ${useAtomValue(keptOwnerLabelAtom)}`;
  const action = { label: 'Details', onPress: () => navigation.navigate('Account') };
  if (hasExpired) {
    return (
      <Notice
        tone="warning"
        icon="account-alert-outline"
        title="Signed out"
        message={`Routes are not synced or uploaded.${keptCount > 0 ? ` Sign in to change ${keptText}.` : ''}`}
        action={action}
      />
    );
  }
  if (keptCount === 0) return null;
  return (
    <Notice
      tone="neutral"
      icon="lock-outline"
      title={keptText}
      message="Signed out: view and export only."
      action={action}
    />
  );
};

export default SignedOutNotice;
