import { noop } from 'es-toolkit';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updateCurrentUser,
} from 'firebase/auth';

/**
 * The `auth` adapter. Checking credentials gives a session, { callFunction, activate },
 * which becomes the device's user only when it is activated. Methods reject with AppError.
 */
export function createAuthAdapter(instances, postRequest) {
  const { isConfigured, getPrimary, runOnPrimary, runOnStaging } = instances;
  const callAsUser = async (user, name, body) => postRequest(name, await user.getIdToken(), body);

  const activateUser = (user) =>
    runOnPrimary(async (auth) => {
      const previousUser = auth.currentUser;
      await updateCurrentUser(auth, user);
      // A replaced anonymous user owns no data, so a failed deletion is harmless.
      if (previousUser?.isAnonymous) callAsUser(previousUser, 'deleteAccount').catch(noop);
    });

  const openSession = (signIn) =>
    runOnStaging(async (auth) => {
      const { user } = await signIn(auth);
      const idToken = await user.getIdToken();
      await signOut(auth);
      return {
        callFunction: (name, body) => postRequest(name, idToken, body),
        activate: () => activateUser(user),
      };
    });

  return {
    /** Reports { userId, isAnonymous } or null once the stored user is loaded, and on change. */
    subscribe(listener) {
      if (!isConfigured) return noop;
      const reportUser = ({ currentUser: user }) => {
        listener(user && { userId: user.uid, isAnonymous: user.isAnonymous });
      };
      return onAuthStateChanged(getPrimary(), () => runOnPrimary(reportUser));
    },

    createAccount: (email, password) =>
      openSession(async (auth) => {
        const credential = await createUserWithEmailAndPassword(auth, email, password);
        // Only the operator role needs a verified address, and a password reset verifies it too.
        sendEmailVerification(credential.user).catch(noop);
        return credential;
      }),

    verifyPassword: (email, password) =>
      openSession((auth) => signInWithEmailAndPassword(auth, email, password)),

    verifyCustomToken: (customToken) =>
      openSession((auth) => signInWithCustomToken(auth, customToken)),

    /** Resolves whether or not `email` has an account. */
    sendPasswordReset: (email) =>
      runOnStaging((auth) =>
        sendPasswordResetEmail(auth, email).catch((error) => {
          if (error.code !== 'auth/user-not-found') throw error;
        })
      ),

    /**
     * Calls the function `name` with a fresh auth_time. If the function `revokesTokens`, this
     * device then authenticates again, even if the response is lost.
     */
    callWithPassword: (name, password, { revokesTokens = false } = {}) =>
      runOnPrimary(async ({ currentUser: user }) => {
        const reauthenticateUser = () =>
          reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
        await reauthenticateUser();
        try {
          return await callAsUser(user, name);
        } finally {
          if (revokesTokens) await reauthenticateUser();
        }
      }),

    /** Calls the function `name` without awaiting its response, so that a sign-out can follow. */
    callDetached: (name, body) =>
      runOnPrimary(async ({ currentUser: user }) => {
        postRequest(name, await user.getIdToken(), body).catch(noop);
      }),

    /** Deletes the anonymous user, if the device has one. */
    deleteGuestUser: () =>
      runOnPrimary(async (auth) => {
        if (!auth.currentUser?.isAnonymous) return;
        await callAsUser(auth.currentUser, 'deleteAccount').catch((error) => {
          if (error.code !== 'ACCOUNT_DELETED') throw error;
        });
        await signOut(auth);
      }),

    signOut: async () => (isConfigured ? runOnPrimary(signOut) : undefined),
  };
}
