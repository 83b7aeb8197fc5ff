export const getUserReference = (firestore, userId) => firestore.collection('users').doc(userId);

/** The document exists once the deletion of the account has started. */
export const getDeletionMarkerReference = (firestore, userId) =>
  firestore.collection('deletedUsers').doc(userId);

export const getDevicesReference = (firestore, userId) =>
  getUserReference(firestore, userId).collection('devices');
