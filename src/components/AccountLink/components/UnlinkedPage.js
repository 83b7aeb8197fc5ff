import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { describeAccountError } from '../../../../core/accounts/describeAccountError.js';
import { countUploads } from '../../../../core/accounts/uploadStatus.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { accountAtom, recordsAtom } from '../../../state/atoms.js';
import SignInPage from '../../SignIn/SignInPage.js';
import ActionButton from '../../common/ActionButton.js';
import BannerCard from '../../common/BannerCard.js';
import Card from '../../common/Card.js';
import ListRow from '../../common/ListRow.js';
import Notice from '../../common/Notice.js';
import Page from '../../common/Page.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';

/** Offers to link the signed-in account, or any account by its sign-in or a link code. */
const UnlinkedPage = ({ title }) => {
  const { timetable } = useServices();
  const account = useAtomValue(accountAtom);
  const uploadCount = countUploads(useAtomValue(recordsAtom), account?.userId);
  const [isSigningIn, setIsSigningIn] = useState(!account);
  const { isRunning, error, runAction } = useAsyncAction(timetable.linkAccount);
  const uploadText = ` Linking sends ${formatCount(uploadCount, 'route')} from this device.`;
  const intro = (
    <BannerCard
      icon="link-variant-off"
      title="Not linked"
      message={`Link your scheduling account and finished routes upload themselves.${uploadCount > 0 ? uploadText : ''}`}
    />
  );

  if (isSigningIn || !account) {
    return (
      <SignInPage title={title} submitLabel="Link" willLink onSignIn={timetable.linkCandidate}>
        {intro}
      </SignInPage>
    );
  }
  return (
    <Page
      title={title}
      footer={<ActionButton fill label="Link" loading={isRunning} onPress={runAction} />}>
      {error && <Notice message={describeAccountError(error)} />}
      {intro}
      <Card>
        <ListRow
          icon="account-circle-outline"
          title="Account to link"
          description={account.email}
        />
        <ListRow
          icon="account-switch-outline"
          title="Use another account or a link code"
          onPress={() => setIsSigningIn(true)}
        />
      </Card>
    </Page>
  );
};

export default UnlinkedPage;
