import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import MessageArea from './MessageArea.js';
import TopBar from './TopBar.js';
import { sizes, spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';

/** A screen without a map: top bar, scrolling content, and a `footer` row above the keyboard. */
const Page = ({ title, right, footer, children }) => {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.page}>
        <View style={styles.column}>
          <TopBar title={title} right={right} />
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={[styles.column, styles.content]}>
          {children}
        </ScrollView>
        <MessageArea style={styles.column} />
        {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  scrollView: { marginTop: spacing.xs },
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.md, gap: spacing.md },
  footer: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
}));

export default Page;
