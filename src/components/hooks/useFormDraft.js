import { isEqual, mapValues, omit, pickBy } from 'es-toolkit';
import { useState } from 'react';

/**
 * The state of a form over a stored record. `storedValues` maps each field to its current value as
 * the form shows it. Only the fields that the user changed are held, in `changes`; the others follow
 * the record. A field is stale if its `comparedValues` entry has changed since the user touched it.
 *
 * `confirmSave(onSave)` calls `onSave` unless a field is stale. StaleFieldsDialog then asks first.
 */
export function useFormDraft(storedValues, comparedValues = storedValues) {
  const [entries, setEntries] = useState({});
  const [pendingSave, setPendingSave] = useState(null);
  const changedEntries = pickBy(
    entries,
    ({ value }, field) => !isEqual(value, storedValues[field])
  );
  const changes = mapValues(changedEntries, ({ value }) => value);
  const staleFields = Object.keys(changes).filter(
    (field) => !isEqual(entries[field].baseValue, comparedValues[field])
  );
  if (pendingSave && staleFields.length === 0) setPendingSave(null);

  const setValue = (field, value) =>
    setEntries((previousEntries) => {
      if (isEqual(value, storedValues[field])) return omit(previousEntries, [field]);
      const entry = { baseValue: comparedValues[field], ...previousEntries[field], value };
      return { ...previousEntries, [field]: entry };
    });

  const question = {
    fields: staleFields,
    dismissQuestion: () => setPendingSave(null),
    keepStoredValues() {
      setPendingSave(null);
      setEntries((previousEntries) => omit(previousEntries, staleFields));
    },
    overwriteStoredValues() {
      setPendingSave(null);
      pendingSave.onSave();
    },
  };

  return {
    storedValues,
    changes,
    values: { ...storedValues, ...changes },
    hasChanges: Object.keys(changes).length > 0,
    question: pendingSave && question,
    setValue,
    resetValues: () => setEntries({}),
    confirmSave: (onSave) => (staleFields.length > 0 ? setPendingSave({ onSave }) : onSave()),
  };
}
