import Page from './Page.js';
import ProgressButton from './ProgressButton.js';
import StaleFieldsDialog from './StaleFieldsDialog.js';
import UnsavedChangesGuard from './UnsavedChangesGuard.js';
import ViewOnlyNotice from './ViewOnlyNotice.js';
import { describeEditError } from '../../../core/route/describeEditError.js';
import { formatCount } from '../../../core/text/formatQuantity.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useCloseScreen } from '../hooks/useCloseScreen.js';

/**
 * A page for `draft`, a useFormDraft. Save calls `onSubmit`, and if `errors` is empty, awaits
 * `onSave` and closes the page. `labels` and `formatValue` are those of StaleFieldsDialog.
 */
const FormPage = ({
  title,
  draft,
  errors,
  labels,
  formatValue,
  isEditable,
  isSubmitted,
  onSubmit,
  onSave,
  children,
}) => {
  const { isClosing, closeScreen } = useCloseScreen();
  const errorCount = Object.keys(errors).length;
  const save = useAsyncAction(async () => {
    await onSave();
    closeScreen();
  });

  function submitForm() {
    onSubmit();
    if (errorCount === 0) draft.confirmSave(save.runAction);
  }

  // On a small screen, the invalid field can be out of view.
  const errorSummary =
    isSubmitted && errorCount > 0 && `Correct ${formatCount(errorCount, 'field')} to save.`;
  return (
    <Page
      title={title}
      footer={
        <ProgressButton
          label="Save"
          disabled={!isEditable}
          action={{ ...save, runAction: submitForm }}
          errorMessage={save.error ? describeEditError(save.error) : errorSummary}
        />
      }>
      {!isEditable && <ViewOnlyNotice />}
      {children}
      <StaleFieldsDialog draft={draft} labels={labels} formatValue={formatValue} />
      <UnsavedChangesGuard hasChanges={!isClosing && draft.hasChanges} />
    </Page>
  );
};

export default FormPage;
