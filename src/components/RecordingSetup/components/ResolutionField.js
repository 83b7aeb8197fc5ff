import { BASE_SPACING_M } from '../../../../core/recording/selectWaypoints.js';
import { RESOLUTION_LABELS } from '../../../../core/text/routeLabels.js';
import ChoiceField from '../../common/ChoiceField.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const ADVICE = {
  LOW: 'Enough for long, straight routes.',
  MEDIUM: 'Right for most routes.',
  HIGH: 'Best for tight turns and bus stations.',
};

const ResolutionField = ({ value, onChange }) => {
  const spacing = useFormatters().formatDistance(BASE_SPACING_M[value]);
  return (
    <ChoiceField
      label="Resolution"
      options={RESOLUTION_LABELS}
      value={value}
      hint={`A point about every ${spacing} in town. ${ADVICE[value]}`}
      onChange={onChange}
    />
  );
};

export default ResolutionField;
