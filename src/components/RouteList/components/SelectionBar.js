import IconAction from '../../common/IconAction.js';
import TextButton from '../../common/TextButton.js';
import TopBar from '../../common/TopBar.js';

const SelectionBar = ({ routes, selectedCount, onSelect, onClose }) => {
  const isAllSelected = selectedCount > 0 && selectedCount === routes.length;
  return (
    <TopBar
      title={`${selectedCount} selected`}
      left={<IconAction icon="close" label="Cancel selection" onPress={onClose} />}
      right={
        <TextButton
          label={isAllSelected ? 'Select none' : 'Select all'}
          onPress={() => onSelect(isAllSelected ? [] : routes)}
        />
      }
    />
  );
};

export default SelectionBar;
