import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';

import { summarizeUploadJobs } from '../../../../core/accounts/uploadStatus.js';
import {
  expiredAccountAtom,
  timetableLinkAtom,
  uploadJobsAtom,
} from '../../../state/accountAtoms.js';
import { accountAtom } from '../../../state/atoms.js';
import ListRow from '../../common/ListRow.js';

const AccountRows = () => {
  const navigation = useNavigation();
  const account = useAtomValue(accountAtom);
  const hasExpired = useAtomValue(expiredAccountAtom) !== null;
  const link = useAtomValue(timetableLinkAtom);
  const uploadJobs = useAtomValue(uploadJobsAtom);
  return (
    <>
      <ListRow
        icon="link-variant"
        title="Timetable account"
        description={link ? `Linked · ${summarizeUploadJobs(uploadJobs)}` : 'Not linked'}
        onPress={() => navigation.navigate('AccountLink')}
      />
      <ListRow
        icon={hasExpired ? 'account-alert-outline' : 'account-circle-outline'}
        title="Your account"
        description={account?.email ?? (hasExpired ? 'You have been signed out' : 'Not signed in')}
        onPress={() => navigation.navigate('Account')}
      />
    </>
  );
};

export default AccountRows;
