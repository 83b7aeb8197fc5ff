import SignInPage from './SignInPage.js';
import BannerCard from '../common/BannerCard.js';
import { useServices } from '../hooks/useServices.js';

/** With `purpose` SYNC, signing in also turns cloud sync on. */
const SignInScreen = ({ navigation, route }) => {
  const { account, snackbar } = useServices();
  const enablesSync = route.params?.purpose === 'SYNC';

  async function handleSignIn(candidate) {
    await account.completeSignIn({ ...candidate, enablesSync });
    const syncText = candidate.resumesSync && !enablesSync ? '. Cloud sync is on.' : '';
    snackbar.showMessage(`Signed in as ${candidate.account.email}${syncText}`);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <SignInPage title="Sign in" submitLabel="Sign in" canCreateAccount onSignIn={handleSignIn}>
      <BannerCard
        icon="cloud-sync-outline"
        title={enablesSync ? 'Cloud sync' : 'Stoptrace account'}
        message={
          enablesSync
            ? 'Keep your routes on all your devices.'
            : 'One account serves Cloud sync and timetable uploads.'
        }
      />
    </SignInPage>
  );
};

export default SignInScreen;
