import { Icon, useTheme } from 'react-native-paper';

import { sizes } from '../../../styles/theme.js';
import ListRow from '../../common/ListRow.js';

const CheckboxRow = ({ checked, ...rowProps }) => {
  const { colors } = useTheme();
  const mark = (
    <Icon
      source={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={sizes.icon}
      color={checked ? colors.primary : colors.onSurfaceVariant}
    />
  );
  return <ListRow role="checkbox" aria-checked={checked} left={mark} right={null} {...rowProps} />;
};

export default CheckboxRow;
