import { useState } from 'react';

import RestorePage from './components/RestorePage.js';
import { describeBackupError } from '../../../core/formats/backupText.js';
import EmptyState from '../common/EmptyState.js';
import Notice from '../common/Notice.js';
import Page from '../common/Page.js';
import ProgressButton from '../common/ProgressButton.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useProgressAction } from '../hooks/useProgressAction.js';
import { useServices } from '../hooks/useServices.js';

const TITLE = 'Restore a backup';

const RestoreScreen = () => {
  const { backup, files } = useServices();
  const [fileName, setFileName] = useState(null);
  const [openedBackup, setOpenedBackup] = useState(null);
  const verification = useProgressAction(async (onProgress, file) => {
    setFileName(file.name);
    setOpenedBackup(await backup.openBackup(file, { onProgress }));
  });
  const picker = useAsyncAction(async () => {
    const [file] = await files.pickFiles();
    if (file) await verification.runAction(file);
  });

  if (openedBackup) return <RestorePage title={TITLE} openedBackup={openedBackup} />;
  return (
    <Page
      title={TITLE}
      footer={
        <ProgressButton
          cancellable
          label={verification.error ? 'Choose another file' : 'Choose a file'}
          icon="folder-open-outline"
          action={verification}
          progressLabel="Checking the file"
          errorMessage={picker.error && describeBackupError(picker.error)}
          onPress={picker.runAction}
        />
      }>
      {verification.error && (
        <Notice
          title={`Could not open ${fileName}`}
          message={describeBackupError(verification.error)}
        />
      )}
      <EmptyState
        icon="backup-restore"
        message="Choose a Stoptrace backup. You see what it holds before anything changes."
      />
    </Page>
  );
};

export default RestoreScreen;
