import ListRow from '../../common/ListRow.js';

const CheckboxRow = ({ checked, ...rowProps }) => (
  <ListRow
    role="checkbox"
    aria-checked={checked}
    icon={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
    right={null}
    {...rowProps}
  />
);

export default CheckboxRow;
