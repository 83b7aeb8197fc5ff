import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme.js';

/** A row of PillChips. It scrolls sideways, unless it `wraps`. */
const ChipRow = ({ wraps, children }) =>
  wraps ? (
    <View style={[styles.content, styles.wrappedRow]}>{children}</View>
  ) : (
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
  wrappedRow: { flexDirection: 'row', flexWrap: 'wrap' },
  content: { columnGap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});

export default ChipRow;
