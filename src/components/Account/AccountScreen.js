import { useAtomValue } from 'jotai';

import SignedInSections from './components/SignedInSections.js';
import SignedOutSections from './components/SignedOutSections.js';
import { accountAtom } from '../../state/atoms.js';
import ActionButton from '../common/ActionButton.js';
import Page from '../common/Page.js';

const AccountScreen = ({ navigation }) => {
  const account = useAtomValue(accountAtom);
  return (
    <Page
      title="Your account"
      footer={
        !account && (
          <ActionButton fill label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        )
      }>
      {account ? <SignedInSections account={account} /> : <SignedOutSections />}
    </Page>
  );
};

export default AccountScreen;
