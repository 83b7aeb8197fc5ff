import { Icon, useTheme } from 'react-native-paper';

import ListRow from './ListRow.js';
import { sizes } from '../../styles/theme.js';

/** One option of a Card with role="radiogroup". */
const RadioRow = ({ selected, ...rowProps }) => {
  const { colors } = useTheme();
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      right={
        <Icon
          source={selected ? 'radiobox-marked' : 'radiobox-blank'}
          size={sizes.icon}
          color={selected ? colors.primary : colors.onSurface}
        />
      }
      {...rowProps}
    />
  );
};

export default RadioRow;
