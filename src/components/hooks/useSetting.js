import { useAtomValue } from 'jotai';

import { useServices } from './useServices.js';
import { settingsAtom } from '../../state/atoms.js';

/** Returns the { value, onChange } of the setting `name`. A failed write offers Retry. */
export function useSetting(name) {
  const { settings, snackbar } = useServices();
  return {
    value: useAtomValue(settingsAtom)[name],
    onChange: (value) => snackbar.runWithRetry(() => settings.updateSettings({ [name]: value })),
  };
}
