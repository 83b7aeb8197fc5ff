import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';

import Notice from './Notice.js';
import { keptOwnerLabelAtom } from '../../state/ownershipAtoms.js';

/** Says why a route, line, shared stop or agency cannot be edited. */
const ViewOnlyNotice = ({ style }) => {
  const navigation = useNavigation();
  return (
    <Notice
      tone="neutral"
      icon="lock-outline"
      title="View and export only"
      message={`This belongs to ${useAtomValue(keptOwnerLabelAtom)}.`}
      style={style}
      action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
    />
  );
};

export default ViewOnlyNotice;
