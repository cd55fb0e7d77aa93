    // Only Cloud Functions write circles, and only they can access invites and inviteAttempts.
    match /circles/{circleId} {
      allow read: if isSignedIn() && request.auth.uid in resource.data.memberIds;
    }

    // shareId is {circleId}_{userId}; a circleId contains no underscore.
    match /locationShares/{shareId} {
      function isCircleMember(circleId) {
        return isSignedIn()
          && request.auth.uid in get(/databases/$(database)/documents/circles/$(circleId)).data.memberIds;
      }

      function isPausedShare(data) {
        return data.sharing == false
          && data.keys().hasOnly(['userId', 'circleId', 'sharing', 'battery', 'updatedAt']);
      }

      function isActiveShare(data) {
        return data.sharing == true
          && data.keys().hasOnly([
            'userId', 'circleId', 'sharing', 'battery', 'updatedAt',
            'lat', 'lon', 'accuracy', 'speed', 'positionAt'
          ])
          && hasPosition(data)
          && isInRange(data.accuracy, 0, 1000000)
          && (data.speed == null || isInRange(data.speed, 0, 1000))
          && data.positionAt is timestamp;
      }

      function isValidShare(data) {
        return shareId == data.circleId + '_' + data.userId
          && (data.battery == null || isInRange(data.battery, 0, 100))
          && data.updatedAt == request.time
          && (isPausedShare(data) || isActiveShare(data));
      }

      // The first write reads a share that does not exist yet, so get cannot use resource.data.
      allow get: if isCircleMember(shareId.split('_')[0]);
      allow list: if isCircleMember(resource.data.circleId);
      allow create, update: if isActiveUser(request.resource.data.userId)
        && isCircleMember(request.resource.data.circleId)
        && isValidShare(request.resource.data);
    }
