import Card from '../../common/Card.js';
import SwitchRow from '../../common/SwitchRow.js';
import { useSetting } from '../../hooks/useSetting.js';

const DecimalCommaSwitch = () => {
  const { value = false, onChange } = useSetting('usesDecimalComma');
  return (
    <Card>
      <SwitchRow
        icon="comma"
        title="Decimal commas"
        description="For Excel in countries that write 1,5"
        value={value}
        onChange={onChange}
      />
    </Card>
  );
};

export default DecimalCommaSwitch;
