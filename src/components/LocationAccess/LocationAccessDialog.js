import { ACCESS_PROBLEM_TEXTS } from './accessProblems.js';
import ConfirmDialog from '../common/ConfirmDialog.js';
import { useServices } from '../hooks/useServices.js';

/** Explains a `problem` from getAccessProblem, and offers the system settings. */
const LocationAccessDialog = ({ problem, onClose }) => {
  const { location, snackbar } = useServices();
  const { title, explanation } = ACCESS_PROBLEM_TEXTS[problem];
  return (
    <ConfirmDialog
      title={title}
      message={explanation}
      cancelLabel="Not now"
      confirmLabel="Open Settings"
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        snackbar.runWithRetry(location.openSettings);
      }}
    />
  );
};

export default LocationAccessDialog;
