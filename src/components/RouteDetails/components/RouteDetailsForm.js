import { pick } from 'es-toolkit';
import { useState } from 'react';

import { formatUtcOffset } from '../../../../core/formats/timeZones.js';
import { validateRouteFields } from '../../../../core/route/routeFields.js';
import { ROUTE_FIELDS, SERVICE_FIELDS } from '../../../../core/route/routeRecord.js';
import { formatService } from '../../../../core/text/routeLabels.js';
import DeletedPage from '../../common/DeletedPage.js';
import FormPage from '../../common/FormPage.js';
import RouteFieldsForm from '../../common/RouteFieldsForm.js';
import TimeZoneChoice from '../../common/TimeZoneChoice.js';
import { useEditFeedback } from '../../hooks/useEditFeedback.js';
import { useFormDraft } from '../../hooks/useFormDraft.js';
import { useServices } from '../../hooks/useServices.js';

const FIELD_LABELS = { name: 'Route name', service: 'Service', zone: 'Time zone' };
const FIELD_FORMATTERS = {
  name: String,
  service: formatService,
  zone: ({ utcOffsetMinutes }) => formatUtcOffset(utcOffsetMinutes),
};

const formatValue = (value, field) => FIELD_FORMATTERS[field](value);

const RouteDetailsForm = ({ route, isDeleted }) => {
  const { editor } = useServices();
  const { announceEdit } = useEditFeedback();
  const draft = useFormDraft({
    name: route.name,
    service: pick(route, SERVICE_FIELDS),
    zone: pick(route, ROUTE_FIELDS.authoredGroups.zone),
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const fields = { name: draft.values.name, ...draft.values.service };
  const { errors } = validateRouteFields(fields);

  async function saveChanges() {
    const { service, zone, ...changes } = draft.changes;
    announceEdit(
      await editor.updateRouteFields(route.id, { ...changes, ...service, ...zone }, route)
    );
  }

  function setFields({ name, ...service }) {
    draft.setValue('name', name);
    draft.setValue('service', service);
  }

  // Stepping back to the stored offset keeps the stored zone's name.
  function setZone(zone) {
    const isUnchanged = zone.utcOffsetMinutes === route.utcOffsetMinutes;
    draft.setValue('zone', isUnchanged ? draft.storedValues.zone : zone);
  }

  // What the user typed stays on the screen; Save then says that the route is deleted.
  if (isDeleted && !draft.hasChanges) return <DeletedPage />;
  return (
    <FormPage
      isEditable
      title="Edit details"
      draft={draft}
      errors={errors}
      labels={FIELD_LABELS}
      formatValue={formatValue}
      isSubmitted={isSubmitted}
      onSubmit={() => setIsSubmitted(true)}
      onSave={saveChanges}>
      <RouteFieldsForm fields={fields} errors={isSubmitted ? errors : {}} onChange={setFields} />
      <TimeZoneChoice route={{ ...route, ...draft.values.zone }} onChange={setZone} />
    </FormPage>
  );
};

export default RouteDetailsForm;
