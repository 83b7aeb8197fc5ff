import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme.js';

/** The scrolling row of PillChips under the top bar. */
const ChipRow = ({ children }) => (
  <ScrollView
    horizontal
    tabIndex={0}
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.row}
    contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});

export default ChipRow;
