import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme.js';
import Notice from '../common/Notice.js';
import { createStylesHook } from '../hooks/createStylesHook.js';

/** The row of main buttons at the bottom of a sheet, under the `errorMessage` of their action. */
const SheetFooter = ({ errorMessage, children }) => {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      {errorMessage ? <Notice pinned message={errorMessage} /> : null}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outlineVariant,
  },
  buttons: { flexDirection: 'row', gap: spacing.md },
}));

export default SheetFooter;
