import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../styles/theme.js';
import ActionButton from '../common/ActionButton.js';
import BrandBanner from '../common/BrandBanner.js';
import MessageArea from '../common/MessageArea.js';
import SafetyWarnings from '../common/SafetyWarnings.js';
import SecondaryText from '../common/SecondaryText.js';
import { createStylesHook } from '../hooks/createStylesHook.js';
import { useServices } from '../hooks/useServices.js';

const SafetyNoticeScreen = () => {
  const styles = useStyles();
  const { settings, snackbar } = useServices();
  const acceptNotice = () =>
    snackbar.runWithRetry(() => settings.updateSettings({ safetyAccepted: true }));
  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <StatusBar style="light" />
      <SafeAreaView edges={['top']} style={styles.statusBarArea} />
      <ScrollView tabIndex={0} bounces={false}>
        <BrandBanner />
        <View style={styles.column}>
          <SafetyWarnings />
          <SecondaryText style={styles.privacyNote}>
            Positions are sent to name stops and snap paths to roads, and are not kept. You can turn
            both off in Settings.
          </SecondaryText>
        </View>
      </ScrollView>
      <MessageArea />
      <View style={styles.column}>
        <ActionButton label="I understand" onPress={acceptNotice} />
      </View>
    </SafeAreaView>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1 },
  statusBarArea: { backgroundColor: colors.banner },
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  privacyNote: { marginHorizontal: spacing.xs },
}));

export default SafetyNoticeScreen;
