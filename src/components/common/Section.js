import { StyleSheet, View } from 'react-native';

import SecondaryText from './SecondaryText.js';
import { spacing } from '../../styles/theme.js';

const Section = ({ title, children }) => (
  <View style={styles.section}>
    <SecondaryText variant="labelLarge" role="heading" aria-level={2} style={styles.title}>
      {title}
    </SecondaryText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  title: { marginHorizontal: spacing.xs },
});

export default Section;
