import { useAtomValue } from 'jotai';

import { settingsAtom } from '../../../state/atoms.js';
import Card from '../../common/Card.js';
import SwitchRow from '../../common/SwitchRow.js';
import { useServices } from '../../hooks/useServices.js';

const DecimalCommaSwitch = () => {
  const { settings, snackbar } = useServices();
  const { usesDecimalComma = false } = useAtomValue(settingsAtom);
  return (
    <Card>
      <SwitchRow
        icon="comma"
        title="Decimal commas"
        description="For Excel in countries that write 1,5"
        value={usesDecimalComma}
        onChange={(value) =>
          snackbar.runWithRetry(() => settings.updateSettings({ usesDecimalComma: value }))
        }
      />
    </Card>
  );
};

export default DecimalCommaSwitch;
