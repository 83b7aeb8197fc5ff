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

    // Version 1.0 answered a link code with a custom token for the account's own user.
    function isOwner(userId) {
      return request.auth != null
        && request.auth.uid == userId
        && request.auth.token.firebase.sign_in_provider != 'custom'
        && !isRevoked(userId);
    }

    // A device that signed in by link code is a user of its own, whose uid is its document's id.
    // A password change does not end its tokens, so routes reach it only through the functions.
    function isLinkedDevice(userId) {
      return request.auth != null
        && request.auth.token.get('accountId', null) == userId
        && exists(/databases/$(database)/documents/users/$(userId)/devices/$(request.auth.uid))
        && !isRevoked(userId);
    }

    function isAccountOwner(userId) {
      return isOwner(userId)
        && request.auth.token.firebase.sign_in_provider != 'anonymous'
        && !exists(/databases/$(database)/documents/deletedUsers/$(userId));
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isDevice(fields, writtenKeys) {
      return writtenKeys.hasOnly(['name', 'platform', 'lastSyncedAt'])
        && isText(fields.name, 100)
        && isText(fields.platform, 20)
        && (fields.lastSyncedAt == null || fields.lastSyncedAt is int);
    }

    match /users/{userId} {
      allow get: if isOwner(userId);

      match /devices/{deviceId} {
        function ownsDocument() {
          return 'redeemedAtS' in resource.data
            ? isLinkedDevice(userId) && request.auth.uid == deviceId
            : isAccountOwner(userId);
        }

        allow read: if isOwner(userId) || isLinkedDevice(userId);
        allow create: if isAccountOwner(userId)
          && isText(deviceId, 64)
          && isDevice(request.resource.data, request.resource.data.keys());
        allow update: if ownsDocument()
          && isDevice(request.resource.data, request.resource.data.diff(resource.data).affectedKeys());
      }

      match /sync/state {
        allow read: if isOwner(userId) || isLinkedDevice(userId);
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
