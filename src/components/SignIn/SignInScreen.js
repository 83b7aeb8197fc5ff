import { useAtomValue } from 'jotai';

import SignInPage from './SignInPage.js';
import { describeJoiningRoutes } from './describeSignIn.js';
import { settingsAtom } from '../../state/atoms.js';
import BannerCard from '../common/BannerCard.js';
import { useServices } from '../hooks/useServices.js';

/** With `purpose` SYNC, signing in also turns cloud sync on. */
const SignInScreen = ({ navigation, route }) => {
  const { account, settings, snackbar, sync } = useServices();
  const { cloudSync } = useAtomValue(settingsAtom);
  const willSync = cloudSync || route.params?.purpose === 'SYNC';
  const joiningText = describeJoiningRoutes(sync.previewSignIn(null).joiningCount);
  const syncText = `Keep your routes on all your devices. ${joiningText}`;

  async function handleSignIn(candidate) {
    await account.completeSignIn(candidate);
    if (willSync) await settings.updateSettings({ cloudSync: true });
    snackbar.showMessage(`Signed in as ${candidate.account.email}`);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <SignInPage
      title="Sign in"
      submitLabel="Sign in"
      canCreateAccount
      willSync={willSync}
      onSignIn={handleSignIn}>
      <BannerCard
        icon="cloud-sync-outline"
        title={willSync ? 'Cloud sync' : 'Stoptrace account'}
        message={willSync ? syncText : 'One account serves Cloud sync and timetable uploads.'}
      />
    </SignInPage>
  );
};

export default SignInScreen;
