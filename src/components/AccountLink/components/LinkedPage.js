import { useAtomValue } from 'jotai';
import { useState } from 'react';

import UploadList from './UploadList.js';
import { formatLocalTime } from '../../../../core/text/formatTime.js';
import { accountAtom } from '../../../state/atoms.js';
import ActionButton from '../../common/ActionButton.js';
import BannerCard from '../../common/BannerCard.js';
import ConfirmDialog from '../../common/ConfirmDialog.js';
import Page from '../../common/Page.js';
import { useServices } from '../../hooks/useServices.js';

const LinkedPage = ({ title, link: { accountLabel, linkedAt } }) => {
  const { device, snackbar, timetable } = useServices();
  const email = useAtomValue(accountAtom)?.email;
  const [isConfirming, setIsConfirming] = useState(false);
  const date = formatLocalTime(linkedAt, device.getTimeZone().utcOffsetMinutes, 'd MMMM yyyy');

  function handleUnlink() {
    setIsConfirming(false);
    snackbar.runWithRetry(timetable.unlinkAccount);
  }

  return (
    <Page
      title={title}
      footer={
        <ActionButton
          fill
          variant="destructive"
          label="Unlink"
          onPress={() => setIsConfirming(true)}
        />
      }>
      <BannerCard
        icon="link-variant"
        title={accountLabel}
        message={`Linked on ${date}\n${email}`}
      />
      <UploadList />
      {isConfirming && (
        <ConfirmDialog
          destructive
          title={`Unlink ${accountLabel}?`}
          message="This device stops uploading, and waiting uploads are not sent. Routes already in the timetable stay there. You stay signed in."
          confirmLabel="Unlink"
          onConfirm={handleUnlink}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Page>
  );
};

export default LinkedPage;
