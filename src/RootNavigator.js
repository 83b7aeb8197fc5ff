import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';
import { useTheme } from 'react-native-paper';

import AboutScreen from './components/About/AboutScreen.js';
import AccountScreen from './components/Account/AccountScreen.js';
import AccountLinkScreen from './components/AccountLink/AccountLinkScreen.js';
import BackupScreen from './components/Backup/BackupScreen.js';
import RestoreScreen from './components/Backup/RestoreScreen.js';
import CompareVersionsScreen from './components/CompareVersions/CompareVersionsScreen.js';
import DevicesScreen from './components/Devices/DevicesScreen.js';
import ExportScreen from './components/Export/ExportScreen.js';
import FeedExportScreen from './components/Export/FeedExportScreen.js';
import FeedDetailsScreen from './components/FeedDetails/FeedDetailsScreen.js';
import HomeTabs from './components/Home/HomeTabs.js';
import ImportScreen from './components/Import/ImportScreen.js';
import LineScreen from './components/Line/LineScreen.js';
import LineServiceScreen from './components/LineService/LineServiceScreen.js';
import LiveRecordingScreen from './components/LiveRecording/LiveRecordingScreen.js';
import MergeStopScreen from './components/MergeStop/MergeStopScreen.js';
import PrivacyPolicyScreen from './components/PrivacyPolicy/PrivacyPolicyScreen.js';
import RecordingSetupScreen from './components/RecordingSetup/RecordingSetupScreen.js';
import RouteDetailsScreen from './components/RouteDetails/RouteDetailsScreen.js';
import RouteReviewScreen from './components/RouteReview/RouteReviewScreen.js';
import RunningTimesScreen from './components/RunningTimes/RunningTimesScreen.js';
import SafetyNoticeScreen from './components/SafetyNotice/SafetyNoticeScreen.js';
import SettingsScreen from './components/Settings/SettingsScreen.js';
import SharedStopScreen from './components/SharedStop/SharedStopScreen.js';
import SignInScreen from './components/SignIn/SignInScreen.js';
import SplitStopScreen from './components/SplitStop/SplitStopScreen.js';
import StopEditorScreen from './components/StopEditor/StopEditorScreen.js';
import { useTapGuard } from './components/hooks/useTapGuard.js';
import { settingsAtom } from './state/atoms.js';

const Stack = createNativeStackNavigator();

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
          <>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen name="RecordingSetup" component={RecordingSetupScreen} />
            <Stack.Screen
              name="LiveRecording"
              component={LiveRecordingScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="RouteReview" component={RouteReviewScreen} />
            <Stack.Screen name="RouteDetails" component={RouteDetailsScreen} />
            <Stack.Screen name="StopEditor" component={StopEditorScreen} />
            <Stack.Screen name="Line" component={LineScreen} />
            <Stack.Screen name="RunningTimes" component={RunningTimesScreen} />
            <Stack.Screen name="SharedStop" component={SharedStopScreen} />
            <Stack.Screen name="MergeStop" component={MergeStopScreen} />
            <Stack.Screen name="SplitStop" component={SplitStopScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="FeedExport" component={FeedExportScreen} />
            <Stack.Screen name="LineService" component={LineServiceScreen} />
            <Stack.Screen name="FeedDetails" component={FeedDetailsScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="CompareVersions" component={CompareVersionsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Account" component={AccountScreen} />
            <Stack.Screen name="Devices" component={DevicesScreen} />
            <Stack.Screen name="AccountLink" component={AccountLinkScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Restore" component={RestoreScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
          </>
        ) : (
          <Stack.Screen name="SafetyNotice" component={SafetyNoticeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
