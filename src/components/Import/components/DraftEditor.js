import StopChoice from './StopChoice.js';
import { validateRouteFields } from '../../../../core/route/routeFields.js';
import RouteFieldsForm from '../../common/RouteFieldsForm.js';
import TimeZoneChoice from '../../common/TimeZoneChoice.js';

const DraftEditor = ({ draft, showsErrors, onChange }) => (
  <>
    <RouteFieldsForm
      fields={draft.fields}
      errors={showsErrors ? validateRouteFields(draft.fields).errors : {}}
      onChange={(fields) => onChange({ fields })}
    />
    {draft.sourceRouteId === null && (
      <TimeZoneChoice
        route={draft.route}
        onChange={(zone) => onChange({ route: { ...draft.route, ...zone } })}
      />
    )}
    <StopChoice draft={draft} onChange={(selectedStopIds) => onChange({ selectedStopIds })} />
  </>
);

export default DraftEditor;
