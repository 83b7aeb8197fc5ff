import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';

import { expiredAccountAtom } from '../../state/accountAtoms.js';
import Notice from '../common/Notice.js';

/** For Route List: says that the session has ended, since routes then stay on this device only. */
const SignedOutNotice = () => {
  const navigation = useNavigation();
  if (!useAtomValue(expiredAccountAtom)) return null;
  return (
    <Notice
      tone="warning"
      icon="account-alert-outline"
      title="Signed out"
      message="Routes are not synced or uploaded."
      action={{ label: 'Details', onPress: () => navigation.navigate('Account') }}
    />
  );
};

export default SignedOutNotice;
