import { View } from 'react-native';

import { radii, spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';

/** A rounded surface. ListRows bring their own padding; set `padded` for other content. */
const Card = ({ padded, style, ...viewProps }) => {
  const styles = useStyles();
  return <View style={[styles.card, padded && styles.padded, style]} {...viewProps} />;
};

const useStyles = createStylesHook(({ colors }) => ({
  card: { borderRadius: radii.lg, backgroundColor: colors.surface, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
}));

export default Card;
