import ConfirmDialog from '../../common/ConfirmDialog.js';

const BackgroundDisclosureDialog = ({ onAnswer }) => (
  <ConfirmDialog
    title="Record with the screen locked"
    message="While you record a route, Stoptrace collects your location to draw its path, even when the app is not in use. Choose “Allow all the time” on the next screen. Recording starts either way."
    cancelLabel="Not now"
    confirmLabel="Continue"
    onCancel={() => onAnswer(false)}
    onConfirm={() => onAnswer(true)}
  />
);

export default BackgroundDisclosureDialog;
