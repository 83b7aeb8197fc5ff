import { assertNotDeleted } from '../accounts/accountDeletion.js';
import { getUserReference } from '../users/userDocuments.js';

/** Keeps the upload documents of `userId`, which reserveVersion.js describes. */
export function createFirestoreUploadStore(firestore, userId) {
  const uploads = getUserReference(firestore, userId).collection('uploads');
  return {
    runTransaction: (operation) =>
      firestore.runTransaction(async (transaction) => {
        await assertNotDeleted(firestore, transaction, userId);
        return operation({
          readUpload: async (routeId) => (await transaction.get(uploads.doc(routeId))).data(),
          writeUpload: (routeId, upload) => transaction.set(uploads.doc(routeId), upload),
        });
      }),
  };
}
