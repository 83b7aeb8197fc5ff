import ConfirmDialog from './ConfirmDialog.js';
import Notice from './Notice.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';

/** A ConfirmDialog that awaits `onConfirm`, and shows `describeError(error)` if it rejects. */
const AsyncConfirmDialog = ({ onConfirm, describeError, children, ...dialogProps }) => {
  const { isRunning, error, runAction } = useAsyncAction(onConfirm);

  return (
    <ConfirmDialog disabled={isRunning} onConfirm={runAction} {...dialogProps}>
      {error && <Notice message={describeError(error)} />}
      {children}
    </ConfirmDialog>
  );
};

export default AsyncConfirmDialog;
