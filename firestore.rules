rules_version = '2';

// Whatever is not allowed here is denied. Functions use the Admin SDK, which bypasses these rules:
// they alone write routes, tracks, roles and paid features.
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

      match /uploads/{routeId} {
        allow read: if isOwner(userId);
      }

      match /routes/{routeId} {
        allow read: if isOwner(userId);
      }

      match /tracks/{document=**} {
        allow read: if isOwner(userId);
      }
    }
  }
}
