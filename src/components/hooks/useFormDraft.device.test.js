import { act, renderHook } from '@testing-library/react-native';

import { useFormDraft } from './useFormDraft.js';

const STORED_VALUES = { name: 'Mill Road', notes: '' };

/** Returns a draft in which the user has typed notes, after `remoteChanges` have arrived. */
function renderDraft(remoteChanges) {
  const { result, rerender } = renderHook(useFormDraft, { initialProps: STORED_VALUES });
  act(() => result.current.setValue('notes', 'Shel'));
  rerender({ ...STORED_VALUES, ...remoteChanges });
  act(() => result.current.setValue('notes', 'Shelter'));
  const onSave = jest.fn();
  act(() => result.current.confirmSave(onSave));
  return { result, rerender, onSave };
}

test('an untouched field follows the record and is not saved', () => {
  const { result, onSave } = renderDraft({ name: 'Library' });
  expect(result.current.values).toEqual({ name: 'Library', notes: 'Shelter' });
  expect(result.current.changes).toEqual({ notes: 'Shelter' });
  expect(onSave).toHaveBeenCalledTimes(1);
});

test('a touched field that changed in the record is saved only after a question', () => {
  const { result, onSave } = renderDraft({ notes: 'Pole' });
  expect(result.current.question.fields).toEqual(['notes']);
  expect(onSave).not.toHaveBeenCalled();
  act(() => result.current.question.overwriteStoredValues());
  expect(onSave).toHaveBeenCalledTimes(1);
  expect(result.current.question).toBeNull();
});

test('keeping the stored value discards only the stale field', () => {
  const { result, onSave } = renderDraft({ notes: 'Pole' });
  act(() => result.current.setValue('name', 'Library'));
  act(() => result.current.question.keepStoredValues());
  expect(result.current.values).toEqual({ name: 'Library', notes: 'Pole' });
  expect(onSave).not.toHaveBeenCalled();
});

test('the question ends when the record takes the typed value', () => {
  const { result, rerender } = renderDraft({ notes: 'Pole' });
  rerender({ ...STORED_VALUES, notes: 'Shelter' });
  expect(result.current).toMatchObject({ question: null, hasChanges: false });
});
