import { once } from 'es-toolkit';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/** Returns { auth, firestore } for the project that the environment names. */
export const getAdminClients = once(() => {
  const app = getApps()[0] ?? initializeApp();
  return { auth: getAuth(app), firestore: getFirestore(app) };
});
