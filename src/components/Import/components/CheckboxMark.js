import { Icon, useTheme } from 'react-native-paper';

import { sizes } from '../../../styles/theme.js';

const CheckboxMark = ({ checked }) => {
  const { colors } = useTheme();
  return (
    <Icon
      source={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={sizes.icon}
      color={checked ? colors.primary : colors.onSurfaceVariant}
    />
  );
};

export default CheckboxMark;
