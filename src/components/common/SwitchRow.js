import { Icon, useTheme } from 'react-native-paper';

import ListRow from './ListRow.js';
import { sizes } from '../../styles/theme.js';

/** A ListRow that is one switch, so that the whole row is its touch target. */
const SwitchRow = ({ value, onChange, ...rowProps }) => {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      right={
        <Icon
          source={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
          size={sizes.switch}
          color={value ? colors.primary : colors.outline}
        />
      }
      {...rowProps}
    />
  );
};

export default SwitchRow;
