import { pick } from 'es-toolkit';
import { useState } from 'react';

import ColorField from './ColorField.js';
import ScheduleFields from './ScheduleFields.js';
import { getAutomaticHeadsign, getPatternKey } from '../../../../core/network/queries.js';
import {
  createServiceForm,
  formatScheduleFields,
  formatSchedules,
  validateServiceForm,
} from '../../../../core/network/service/serviceForm.js';
import { formatRouteTitle } from '../../../../core/text/routeLabels.js';
import Card from '../../common/Card.js';
import FieldConflictNotice from '../../common/FieldConflictNotice.js';
import FormPage from '../../common/FormPage.js';
import ListRow from '../../common/ListRow.js';
import RouteDisc from '../../common/RouteDisc.js';
import TextField from '../../common/TextField.js';
import { useEditFeedback } from '../../hooks/useEditFeedback.js';
import { useFormDraft } from '../../hooks/useFormDraft.js';
import { useServices } from '../../hooks/useServices.js';
import { formatPatternName } from '../../network/patternLabels.js';
import { useIsEditable } from '../../network/useIsEditable.js';

const FIELD_LABELS = { headsign: 'Headsign', color: 'Line colour', schedules: 'Trips' };

const formatFieldValue = (value, field) =>
  field === 'schedules' ? formatScheduleFields(value) : value;

const ServiceForm = ({ network, line, pattern }) => {
  const { transitNetwork } = useServices();
  const { announceEdit } = useEditFeedback();
  const draft = useFormDraft(createServiceForm(network, line, pattern));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { values, errors } = validateServiceForm(draft.values);
  const shownErrors = isSubmitted ? errors : {};

  async function saveChanges() {
    const changes = pick(values, Object.keys(draft.changes));
    announceEdit(await transitNetwork.updateService(pattern.id, changes));
  }

  const renderConflicts = (path, formatValue) => (
    <FieldConflictNotice records={line.records} path={path} formatValue={formatValue} />
  );

  return (
    <FormPage
      title="Service"
      draft={draft}
      errors={errors}
      labels={FIELD_LABELS}
      formatValue={formatFieldValue}
      isEditable={useIsEditable(network, line)}
      isSubmitted={isSubmitted}
      onSubmit={() => setIsSubmitted(true)}
      onSave={saveChanges}>
      <Card>
        <ListRow
          left={<RouteDisc name={line.name} serviceType={line.serviceType} />}
          title={formatRouteTitle(line.name)}
          description={`${formatPatternName(line, pattern)}, as journey planners will show it`}
        />
      </Card>
      <TextField
        label={FIELD_LABELS.headsign}
        detail="on the front of the bus"
        autoCapitalize="words"
        placeholder={getAutomaticHeadsign(network, pattern) ?? undefined}
        value={draft.values.headsign}
        error={shownErrors.headsign}
        onChangeText={(text) => draft.setValue('headsign', text)}
      />
      {renderConflicts(`headsigns/${getPatternKey(pattern)}`)}
      <ScheduleFields
        schedules={draft.values.schedules}
        errors={shownErrors}
        onChange={(schedules) => draft.setValue('schedules', schedules)}
      />
      {renderConflicts(`services/${getPatternKey(pattern)}`, (schedules) =>
        formatScheduleFields(formatSchedules(schedules))
      )}
      <ColorField
        label={FIELD_LABELS.color}
        value={draft.values.color}
        error={shownErrors.color}
        onChange={(color) => draft.setValue('color', color)}
      />
      {renderConflicts('color')}
    </FormPage>
  );
};

export default ServiceForm;
