import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/theme.js';
import Section from '../../common/Section.js';

/** A Section under the form, whose rows span the sheet. */
const StopSection = ({ title, children }) => (
  <View style={styles.section}>
    <Section title={title}>
      <View style={styles.rows}>{children}</View>
    </Section>
  </View>
);

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  rows: { marginHorizontal: -spacing.md, marginTop: -spacing.xs },
});

export default StopSection;
