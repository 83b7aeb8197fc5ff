import { useTheme } from 'react-native-paper';

import AppDialog from './AppDialog.js';
import TextButton from './TextButton.js';

const ConfirmDialog = ({
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  disabled,
  onConfirm,
  onCancel,
  ...dialogProps
}) => {
  const { colors } = useTheme();
  return (
    <AppDialog
      onDismiss={onCancel}
      actions={
        <>
          <TextButton label={cancelLabel} onPress={onCancel} />
          <TextButton
            label={confirmLabel}
            color={destructive ? colors.error : colors.primary}
            disabled={disabled}
            onPress={onConfirm}
          />
        </>
      }
      {...dialogProps}
    />
  );
};

export default ConfirmDialog;
