rules_version = '2';

// A path that no rule matches is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // The deleteAccount function writes deletedUsers/{uid}; an ID token stays valid for an hour.
    function isActiveUser(userId) {
      return isUser(userId) && !exists(/databases/$(database)/documents/deletedUsers/$(userId));
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isInRange(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function hasPosition(data) {
      return isInRange(data.lat, -90, 90) && isInRange(data.lon, -180, 180);
    }

    match /users/{userId} {
      allow get: if isUser(userId);
    }
  }
}
