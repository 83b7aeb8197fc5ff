import { partition } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeAccountError } from '../../../../core/accounts/describeAccountError.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { uploadJobsAtom } from '../../../state/accountAtoms.js';
import { routesAtom } from '../../../state/selectors.js';
import { spacing } from '../../../styles/theme.js';
import AsyncConfirmDialog from '../../common/AsyncConfirmDialog.js';
import Notice from '../../common/Notice.js';
import RadioRow from '../../common/RadioRow.js';
import { useServices } from '../../hooks/useServices.js';

const SignOutDialog = ({ userId, onClose }) => {
  const { account } = useServices();
  const uploadCount = useAtomValue(uploadJobsAtom).length;
  const [syncedRoutes, unsyncedRoutes] = partition(
    useAtomValue(routesAtom),
    ({ local }) => local.ownerId === userId && !local.isDirty
  );
  const [removeRoutes, setRemoveRoutes] = useState(false);

  const unsyncedText = ` ${formatCount(unsyncedRoutes.length, 'unsynced route')} will stay here.`;
  return (
    <AsyncConfirmDialog
      title="Sign out?"
      message={`Sync and uploads stop on this device.${unsyncedRoutes.length > 0 ? unsyncedText : ''}`}
      confirmLabel="Sign out"
      describeError={describeAccountError}
      onConfirm={() => account.signOut({ removeRoutes })}
      onCancel={onClose}>
      {uploadCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(uploadCount, 'waiting upload')} will not be sent.`}
        />
      )}
      {syncedRoutes.length > 0 && (
        <View role="radiogroup" aria-label="Synced routes" style={styles.options}>
          <RadioRow
            title={`Keep ${formatCount(syncedRoutes.length, 'synced route')}`}
            selected={!removeRoutes}
            onPress={() => setRemoveRoutes(false)}
          />
          <RadioRow
            title="Remove from this device"
            description="Synced routes return when you sign in"
            selected={removeRoutes}
            onPress={() => setRemoveRoutes(true)}
          />
        </View>
      )}
    </AsyncConfirmDialog>
  );
};

const styles = StyleSheet.create({ options: { marginHorizontal: -spacing.lg } });

export default SignOutDialog;
