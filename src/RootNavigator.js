import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';
import { useTheme } from 'react-native-paper';

import HomeTabs from './components/Home/HomeTabs.js';
import SafetyNoticeScreen from './components/SafetyNotice/SafetyNoticeScreen.js';
import { useTapGuard } from './components/hooks/useTapGuard.js';
import { settingsAtom } from './state/atoms.js';

const Stack = createNativeStackNavigator();

// A screen's modules are evaluated when it first opens, so that they do not delay the launch.
const SCREEN_LOADERS = {
  Home: () => HomeTabs,
  RecordingSetup: () => require('./components/RecordingSetup/RecordingSetupScreen.js').default,
  LiveRecording: () => require('./components/LiveRecording/LiveRecordingScreen.js').default,
  RouteReview: () => require('./components/RouteReview/RouteReviewScreen.js').default,
  RouteDetails: () => require('./components/RouteDetails/RouteDetailsScreen.js').default,
  StopEditor: () => require('./components/StopEditor/StopEditorScreen.js').default,
  Line: () => require('./components/Line/LineScreen.js').default,
  RunningTimes: () => require('./components/RunningTimes/RunningTimesScreen.js').default,
  SharedStop: () => require('./components/SharedStop/SharedStopScreen.js').default,
  MergeStop: () => require('./components/MergeStop/MergeStopScreen.js').default,
  SplitStop: () => require('./components/SplitStop/SplitStopScreen.js').default,
  Export: () => require('./components/Export/ExportScreen.js').default,
  FeedExport: () => require('./components/Export/FeedExportScreen.js').default,
  LineService: () => require('./components/LineService/LineServiceScreen.js').default,
  FeedDetails: () => require('./components/FeedDetails/FeedDetailsScreen.js').default,
  Import: () => require('./components/Import/ImportScreen.js').default,
  CompareVersions: () => require('./components/CompareVersions/CompareVersionsScreen.js').default,
  Settings: () => require('./components/Settings/SettingsScreen.js').default,
  SignIn: () => require('./components/SignIn/SignInScreen.js').default,
  Account: () => require('./components/Account/AccountScreen.js').default,
  Devices: () => require('./components/Devices/DevicesScreen.js').default,
  AccountLink: () => require('./components/AccountLink/AccountLinkScreen.js').default,
  Backup: () => require('./components/Backup/BackupScreen.js').default,
  Restore: () => require('./components/Backup/RestoreScreen.js').default,
  About: () => require('./components/About/AboutScreen.js').default,
  PrivacyPolicy: () => require('./components/PrivacyPolicy/PrivacyPolicyScreen.js').default,
};
const SCREEN_OPTIONS = { LiveRecording: { gestureEnabled: false } };

const renderScreen = ([name, loadScreen]) => (
  <Stack.Screen key={name} name={name} getComponent={loadScreen} options={SCREEN_OPTIONS[name]} />
);

const RootNavigator = () => {
  const { safetyAccepted } = useAtomValue(settingsAtom);
  const { dark, colors } = useTheme();
  // A map's pin opens a screen without the guard that other controls have.
  const blockSecondTap = useTapGuard();
  return (
    <NavigationContainer
      theme={dark ? DarkTheme : DefaultTheme}
      onStateChange={blockSecondTap}
      documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // On iOS 26 the default turns any horizontal drag, such as a map pan, into Back.
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: colors.background },
        }}>
        {safetyAccepted ? (
          Object.entries(SCREEN_LOADERS).map(renderScreen)
        ) : (
          <Stack.Screen name="SafetyNotice" component={SafetyNoticeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
