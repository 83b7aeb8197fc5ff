import { AppError } from '../../core/AppError.js';
import { describeError } from '../../core/text/describeError.js';
import { snackbarAtom } from '../state/atoms.js';

export function createSnackbar({ store }) {
  /** `action` is an optional { label, onPress }. */
  const showMessage = (message, action) => store.set(snackbarAtom, { message, action });

  /** Awaits `operation`. If it rejects, shows `formatMessage(error)` with a Retry action. */
  async function runWithRetry(operation, formatMessage = describeError) {
    try {
      await operation();
    } catch (error) {
      if (!(error instanceof AppError)) console.error(error);
      const onPress = () => runWithRetry(operation, formatMessage);
      showMessage(formatMessage(error), { label: 'Retry', onPress });
    }
  }

  return { showMessage, runWithRetry, dismissMessage: () => store.set(snackbarAtom, null) };
}
