import { useAtomValue } from 'jotai';

import { formatCount } from '../../../core/text/formatQuantity.js';
import { unsavedDeletionCountAtom } from '../../state/syncAtoms.js';
import Notice from '../common/Notice.js';
import { useServices } from '../hooks/useServices.js';

const UnsavedDeletionNotice = () => {
  const { database, snackbar } = useServices();
  const deletionCount = useAtomValue(unsavedDeletionCountAtom);
  if (deletionCount === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="database-alert-outline"
      title={`${formatCount(deletionCount, 'deleted route')} may come back`}
      message="This device is too full to save the deletion for the cloud. Free some space and retry before you close Stoptrace."
      action={{ label: 'Retry', onPress: () => snackbar.runWithRetry(database.flushRecords) }}
    />
  );
};

export default UnsavedDeletionNotice;
