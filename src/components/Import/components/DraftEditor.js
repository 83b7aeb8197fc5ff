import StopChoice from './StopChoice.js';
import { validateRouteFields } from '../../../../core/route/routeFields.js';
import RouteFieldsForm from '../../common/RouteFieldsForm.js';
import TimeZoneChoice from '../../common/TimeZoneChoice.js';

/** Edits one ride. `onChange` receives the whole draft. `children` stand above the stops. */
const DraftEditor = ({ draft, labels, onChange, children }) => (
  <>
    <RouteFieldsForm
      fields={draft.fields}
      errors={validateRouteFields(draft.fields).errors}
      onChange={(fields) => onChange({ ...draft, fields })}
    />
    {draft.sourceRouteId === null && (
      <TimeZoneChoice
        route={draft.route}
        onChange={(zone) => onChange({ ...draft, route: { ...draft.route, ...zone } })}
      />
    )}
    {children}
    <StopChoice
      draft={draft}
      labels={labels}
      onChange={(excludedStopIds) => onChange({ ...draft, excludedStopIds })}
    />
  </>
);

export default DraftEditor;
