import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import DeleteStopDialog from './DeleteStopDialog.js';
import { describeEditError } from '../../../../core/route/describeEditError.js';
import { spacing } from '../../../styles/theme.js';
import ActionButton from '../../common/ActionButton.js';
import Notice from '../../common/Notice.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';

const StopEditorFooter = ({ route, stop, tracks, saving, disabled, onClose }) => {
  const styles = useStyles();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <View style={styles.footer}>
      {saving.error && <Notice pinned message={describeEditError(saving.error)} />}
      <View style={styles.buttons}>
        <ActionButton
          fill
          variant="destructive"
          label="Delete stop"
          disabled={disabled}
          onPress={() => setIsDeleting(true)}
        />
        <ActionButton
          fill
          label="Save"
          loading={saving.isRunning}
          disabled={disabled}
          onPress={() => saving.submitForm(onClose)}
        />
      </View>
      {isDeleting && (
        <DeleteStopDialog
          route={route}
          stop={stop}
          tracks={tracks}
          onCancel={() => setIsDeleting(false)}
          onDeleted={onClose}
        />
      )}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outlineVariant,
  },
  buttons: { flexDirection: 'row', gap: spacing.md },
}));

export default StopEditorFooter;
