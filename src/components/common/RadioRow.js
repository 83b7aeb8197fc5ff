import { Icon, useTheme } from 'react-native-paper';

import ListRow from './ListRow.js';
import { sizes } from '../../styles/theme.js';

/** One option of a Card with role="radiogroup". Its mark leads the row, unless an `icon` does. */
const RadioRow = ({ selected, ...rowProps }) => {
  const { colors } = useTheme();
  const mark = (
    <Icon
      source={selected ? 'radiobox-marked' : 'radiobox-blank'}
      size={sizes.icon}
      color={selected ? colors.primary : colors.onSurfaceVariant}
    />
  );
  const markProps = rowProps.icon ? { right: mark } : { left: mark, right: null };
  return <ListRow role="radio" aria-checked={selected} {...markProps} {...rowProps} />;
};

export default RadioRow;
