import { StyleSheet } from 'react-native';

import ChoiceField from './ChoiceField.js';
import RouteDisc from './RouteDisc.js';
import TextField from './TextField.js';
import {
  DIRECTION_LABELS,
  SERVICE_TYPE_LABELS,
  SESSION_LABELS,
} from '../../../core/text/routeLabels.js';
import { spacing } from '../../styles/theme.js';

/**
 * Edits `fields`: { name, serviceType, direction, session }. `onChange` receives all of the
 * updated fields. `errors` maps a field name to its message, as validateRouteFields returns it.
 * `children` stand under the name field.
 */
const RouteFieldsForm = ({ fields, errors = {}, onChange, children }) => {
  const updateFields = (changes) => onChange({ ...fields, ...changes });
  const handleServiceTypeChange = (serviceType) => {
    if (serviceType !== fields.serviceType) {
      updateFields({ serviceType, direction: null, session: null });
    }
  };
  return (
    <>
      <TextField
        label="Route name"
        placeholder="Line number and name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={fields.name}
        error={errors.name}
        onChangeText={(name) => updateFields({ name })}
        right={
          fields.name.trim() ? (
            <RouteDisc
              name={fields.name.trim()}
              serviceType={fields.serviceType}
              style={styles.disc}
            />
          ) : null
        }
      />
      {children}
      <ChoiceField
        label="Service"
        options={SERVICE_TYPE_LABELS}
        value={fields.serviceType}
        onChange={handleServiceTypeChange}
      />
      {fields.serviceType === 'SCHOOL' ? (
        <ChoiceField
          label="Session"
          options={SESSION_LABELS}
          value={fields.session}
          error={errors.session}
          onChange={(session) => updateFields({ session })}
        />
      ) : (
        <ChoiceField
          label="Direction"
          options={DIRECTION_LABELS}
          value={fields.direction}
          error={errors.direction}
          onChange={(direction) => updateFields({ direction })}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ disc: { marginRight: spacing.md } });

export default RouteFieldsForm;
