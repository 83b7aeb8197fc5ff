import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { validateCredentials } from '../../../core/accounts/credentials.js';
import { expiredAccountAtom } from '../../state/accountAtoms.js';
import { accountAtom } from '../../state/atoms.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useServices } from '../hooks/useServices.js';

/**
 * The state of the sign-in form. `onSignIn(candidate)` runs once the credentials are verified and,
 * where signing in needs consent, `pendingCandidate` has been confirmed.
 */
export function useSignInForm({ willLink, onSignIn }) {
  const { account, timetable } = useServices();
  const currentAccount = useAtomValue(accountAtom);
  const email = useAtomValue(expiredAccountAtom)?.email ?? '';
  const [mode, setMode] = useState('PASSWORD');
  const [fields, setFields] = useState({ email, password: '', code: '' });
  const [submission, setSubmission] = useState(null);
  const [pendingCandidate, setPendingCandidate] = useState(null);
  const { isRunning, error, runAction } = useAsyncAction((operation) => operation());
  const { values, errors } = validateCredentials(mode, fields);

  async function verifyCredentials() {
    const candidate = await account.verifyCredentials(mode, values);
    if (willLink) timetable.assertOperator(candidate);
    const isSwitching = currentAccount && currentAccount.userId !== candidate.account.userId;
    const affectsRoutes = candidate.joiningCount + candidate.hiddenCount > 0;
    if (mode === 'LINK_CODE' || isSwitching || affectsRoutes) {
      setPendingCandidate(candidate);
    } else {
      await onSignIn(candidate);
    }
  }

  const isSubmitted = submission?.mode === mode;
  return {
    mode,
    fields,
    isRunning,
    pendingCandidate,
    fieldErrors: isSubmitted ? errors : {},
    error: isSubmitted && values && submission.fields === fields ? error : null,
    setMode,
    setField: (name, value) => setFields((previous) => ({ ...previous, [name]: value })),
    submitForm() {
      Keyboard.dismiss();
      setSubmission({ mode, fields });
      if (values) runAction(verifyCredentials);
    },
    confirmCandidate(choices) {
      setPendingCandidate(null);
      runAction(() => onSignIn({ ...pendingCandidate, ...choices }));
    },
    cancelCandidate: () => setPendingCandidate(null),
  };
}
