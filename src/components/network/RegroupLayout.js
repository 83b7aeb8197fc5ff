import { StyleSheet } from 'react-native';

import { describeEditError } from '../../../core/route/describeEditError.js';
import { spacing } from '../../styles/theme.js';
import ActionButton from '../common/ActionButton.js';
import SecondaryText from '../common/SecondaryText.js';
import TopBar from '../common/TopBar.js';
import VirtualList from '../common/VirtualList.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useCloseScreen } from '../hooks/useCloseScreen.js';
import { useEditFeedback } from '../hooks/useEditFeedback.js';
import { useServices } from '../hooks/useServices.js';
import FormSheetLayout from '../layout/FormSheetLayout.js';
import SheetFooter from '../layout/SheetFooter.js';

/**
 * The screen of Merge and of Split: a `map`, a list of choices under an `instruction`, and a button
 * that stores `applyEdit(networkService)` once `isReady`. The other props go to the list.
 */
const RegroupLayout = ({
  title,
  map,
  instruction,
  submitLabel,
  isReady,
  validationError,
  applyEdit,
  ...listProps
}) => {
  const { transitNetwork } = useServices();
  const { announceEdit } = useEditFeedback();
  const { closeScreen } = useCloseScreen();
  const saving = useAsyncAction(async () => {
    announceEdit(await applyEdit(transitNetwork));
    closeScreen();
  });
  return (
    <FormSheetLayout
      topBar={<TopBar title={title} />}
      map={map}
      footer={
        <SheetFooter
          errorMessage={saving.error ? describeEditError(saving.error) : validationError}>
          <ActionButton
            fill
            label={submitLabel}
            disabled={!isReady}
            loading={saving.isRunning}
            onPress={saving.runAction}
          />
        </SheetFooter>
      }>
      <VirtualList
        ListHeaderComponent={
          <SecondaryText style={styles.instruction}>{instruction}</SecondaryText>
        }
        {...listProps}
      />
    </FormSheetLayout>
  );
};

const styles = StyleSheet.create({
  instruction: { padding: spacing.lg, paddingBottom: spacing.sm },
});

export default RegroupLayout;
