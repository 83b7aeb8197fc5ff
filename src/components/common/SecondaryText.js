import { Text, useTheme } from 'react-native-paper';

const SecondaryText = ({ variant = 'bodyMedium', style, ...textProps }) => (
  <Text
    variant={variant}
    style={[{ color: useTheme().colors.onSurfaceVariant }, style]}
    {...textProps}
  />
);

export default SecondaryText;
