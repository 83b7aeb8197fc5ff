rules_version = '2';

// Whatever is not allowed here is denied. Functions use the Admin SDK, which bypasses these rules:
// they alone write roles and paid features. They alone read and write routes and tracks, because
// rules cannot tell that a token's password was changed or its user disabled.
service cloud.firestore {
  match /databases/{database}/documents {
    // Firestore accepts an ID token until it expires, even after "Sign out other devices".
    function isRevoked(userId) {
      let profile = /databases/$(database)/documents/users/$(userId);
      let signedInAtS = request.auth.token.get('redeemedAtS', request.auth.token.auth_time);
      return exists(profile) && signedInAtS < get(profile).data.get('revokedAtS', 0);
    }

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId && !isRevoked(userId);
    }

    function isAccountOwner(userId) {
      return isOwner(userId)
        && request.auth.token.firebase.sign_in_provider != 'anonymous'
        && !exists(/databases/$(database)/documents/deletedUsers/$(userId));
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isDevice(fields) {
      return fields.keys().hasOnly(['name', 'platform', 'lastSyncedAt'])
        && isText(fields.name, 100)
        && isText(fields.platform, 20)
        && fields.lastSyncedAt is int;
    }

    match /users/{userId} {
      allow get: if isOwner(userId);

      match /devices/{deviceId} {
        allow read: if isOwner(userId);
        allow create, update: if isAccountOwner(userId)
          && isText(deviceId, 64)
          && isDevice(request.resource.data);
        allow delete: if isAccountOwner(userId);
      }

      match /sync/state {
        allow read: if isOwner(userId);
      }
    }
  }
}
