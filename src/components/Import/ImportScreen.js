import { useEffect, useEffectEvent, useState } from 'react';

import FailureList from './components/FailureList.js';
import ImportPreview from './components/ImportPreview.js';
import { describeFileError } from '../../../core/formats/describeFileError.js';
import EmptyState from '../common/EmptyState.js';
import Page from '../common/Page.js';
import ProgressButton from '../common/ProgressButton.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useProgressAction } from '../hooks/useProgressAction.js';
import { useServices } from '../hooks/useServices.js';

const ImportScreen = () => {
  const { files, importer } = useServices();
  const [progressLabel, setProgressLabel] = useState('');
  const [preview, setPreview] = useState(null);
  const read = useProgressAction(async (onProgress, pickedFiles) => {
    const { length } = pickedFiles;
    setProgressLabel(`Reading ${length > 1 ? `${length} files` : pickedFiles[0].name}`);
    setPreview(null);
    setPreview(await importer.previewFiles(pickedFiles, { onProgress }));
  });
  const pick = useAsyncAction(async () => {
    const pickedFiles = await files.pickFiles({ isMultiple: true });
    if (pickedFiles.length > 0) await read.runAction(pickedFiles);
  });
  const openPicker = useEffectEvent(pick.runAction);
  useEffect(() => {
    openPicker();
  }, []);

  if (preview?.drafts.length > 0) return <ImportPreview preview={preview} />;
  return (
    <Page
      title="Import GPX"
      footer={
        <ProgressButton
          cancellable
          label={preview ? 'Choose other files' : 'Choose files'}
          icon="folder-open-outline"
          action={read}
          progressLabel={progressLabel}
          errorMessage={(pick.error ?? read.error) && describeFileError(pick.error ?? read.error)}
          onPress={pick.runAction}
        />
      }>
      {preview && <FailureList failures={preview.failures} />}
      <EmptyState
        icon="tray-arrow-down"
        message="Choose GPX files, or a zip of them: a colleague’s runs, or a whole survey recorded with another app. You see what they hold before anything is saved."
      />
    </Page>
  );
};

export default ImportScreen;
