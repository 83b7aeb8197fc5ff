import { pickBy } from 'es-toolkit';
import { useState } from 'react';

import { describeEditError } from '../../../../core/route/describeEditError.js';
import { validateRouteFields } from '../../../../core/route/routeFields.js';
import ActionButton from '../../common/ActionButton.js';
import Notice from '../../common/Notice.js';
import Page from '../../common/Page.js';
import RouteFieldsForm from '../../common/RouteFieldsForm.js';
import UnsavedChangesGuard from '../../common/UnsavedChangesGuard.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { useEditFeedback } from '../../hooks/useEditFeedback.js';
import { useServices } from '../../hooks/useServices.js';

const RouteDetailsForm = ({ route }) => {
  const { editor } = useServices();
  const { announceEdit } = useEditFeedback();
  const { isClosing, closeScreen } = useCloseScreen();
  const { name, serviceType, direction, session } = route;
  const [fields, setFields] = useState({ name, serviceType, direction, session });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { values, errors } = validateRouteFields(fields);
  const changes = pickBy(fields, (value, field) => value !== route[field]);

  const saving = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (!values) return;
    announceEdit(await editor.updateRouteFields(route.id, changes));
    closeScreen();
  });

  return (
    <Page
      title="Edit details"
      footer={<ActionButton fill label="Save" loading={saving.isRunning} onPress={saving.run} />}>
      {saving.error && <Notice message={describeEditError(saving.error)} />}
      <RouteFieldsForm fields={fields} errors={isSubmitted ? errors : {}} onChange={setFields} />
      <UnsavedChangesGuard hasChanges={!isClosing && Object.keys(changes).length > 0} />
    </Page>
  );
};

export default RouteDetailsForm;
