import { useAtomValue } from 'jotai';

import ProgressButton from '../common/ProgressButton.js';
import ConfirmSignInDialog from './components/ConfirmSignInDialog.js';
import EmailFields from './components/EmailFields.js';
import LinkCodeField from './components/LinkCodeField.js';
import { useSignInForm } from './useSignInForm.js';
import { describeAccountError } from '../../../core/accounts/describeAccountError.js';
import { isOnlineAtom } from '../../state/atoms.js';
import Notice from '../common/Notice.js';
import Page from '../common/Page.js';
import SegmentedChoice from '../common/SegmentedChoice.js';

const METHOD_LABELS = { PASSWORD: 'Email', LINK_CODE: 'Link code' };

/** The form of the Sign in and Account Link screens. `children` stand above it. */
const SignInPage = ({ title, submitLabel, canCreateAccount, willLink, onSignIn, children }) => {
  const form = useSignInForm({ willLink, onSignIn });
  const isOnline = useAtomValue(isOnlineAtom);
  const isNewAccount = form.mode === 'NEW_ACCOUNT';
  // A refusal stands beside the button, where it is visible however far the form is scrolled.
  const footer = (
    <ProgressButton
      label={isNewAccount ? 'Create account' : submitLabel}
      action={{ isRunning: form.isRunning, runAction: form.submitForm }}
      errorMessage={form.error && describeAccountError(form.error)}
    />
  );
  return (
    <Page title={isNewAccount ? 'Create an account' : title} footer={footer}>
      {children}
      {!isOnline && (
        <Notice tone="warning" icon="wifi-off" message="You are offline. Connect to continue." />
      )}
      {!isNewAccount && (
        <SegmentedChoice
          label="Sign in with"
          options={METHOD_LABELS}
          value={form.mode}
          onChange={form.setMode}
        />
      )}
      {form.mode === 'LINK_CODE' ? (
        <LinkCodeField form={form} />
      ) : (
        <EmailFields form={form} canCreateAccount={canCreateAccount} />
      )}
      {form.pendingCandidate && (
        <ConfirmSignInDialog
          candidate={form.pendingCandidate}
          willLink={willLink}
          confirmLabel={submitLabel}
          onConfirm={form.confirmCandidate}
          onCancel={form.cancelCandidate}
        />
      )}
    </Page>
  );
};

export default SignInPage;
