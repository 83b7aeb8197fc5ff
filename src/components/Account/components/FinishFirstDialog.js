import { useNavigation } from '@react-navigation/native';

import ConfirmDialog from '../../common/ConfirmDialog.js';

/** Stands for the sign-out dialog while the account has the unfinished `route`. */
const FinishFirstDialog = ({ route, onClose }) => {
  const navigation = useNavigation();

  function openRoute() {
    onClose();
    navigation.navigate('LiveRecording');
  }

  return (
    <ConfirmDialog
      title={`Finish ${route.name} first`}
      message="This unfinished route belongs to your account. Finish or discard it, then sign out."
      confirmLabel="Open route"
      onConfirm={openRoute}
      onCancel={onClose}
    />
  );
};

export default FinishFirstDialog;
