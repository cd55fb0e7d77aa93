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

    function isMilliseconds(value) {
      return isInRange(value, 0, 100000000000000);
    }

    function isOptionalInRange(data, field, minimum, maximum) {
      return data.get(field, null) == null || isInRange(data[field], minimum, maximum);
    }

    // Every other field, such as a role, is written only by the server.
    function writesOnly(fields) {
      return request.resource.data.diff(resource == null ? {} : resource.data)
        .affectedKeys().hasOnly(fields);
    }

    match /users/{userId} {
      function isValidProfile(data) {
        return isText(data.displayName, 1, 40)
          && data.units in ['metric', 'imperial']
          && (data.get('avatarUrl', null) == null || isText(data.avatarUrl, 1, 2000));
      }

      allow get: if isUser(userId);
      allow create: if isActiveUser(userId)
        && writesOnly(['displayName', 'units', 'avatarUrl', 'createdAt'])
        && request.resource.data.createdAt == request.time
        && isValidProfile(request.resource.data);
      allow update: if isActiveUser(userId)
        && writesOnly(['displayName', 'units', 'avatarUrl'])
        && isValidProfile(request.resource.data);
    }

    match /deletedUsers/{userId} {
      allow get: if isUser(userId);
    }

    // Written with every track, route and waypoint; the user's other devices listen to it.
    match /syncHeads/{userId} {
      allow get: if isUser(userId);
      allow create, update: if isActiveUser(userId)
        && request.resource.data.keys().hasOnly(['updatedAt'])
        && request.resource.data.updatedAt == request.time;
    }

    // An upload first reads its document, which may not exist yet.
    function canGetOwned() {
      return isSignedIn() && (resource == null || isUser(resource.data.ownerId));
    }

    function canListOwned() {
      return isUser(resource.data.ownerId) && request.query.limit <= 100;
    }

    function isOwnedAndLive(data) {
      return isUser(data.ownerId) && !('isDeleted' in data);
    }

    // A tombstone is final, so a deleted record cannot come back.
    function canWriteRecord() {
      return isActiveUser(request.resource.data.ownerId)
        && (resource == null || isOwnedAndLive(resource.data))
        && request.resource.data.formatVersion == 1
        && request.resource.data.updatedAt == request.time;
    }

    function isTombstone(data) {
      return data.keys().hasOnly(['formatVersion', 'ownerId', 'updatedAt', 'isDeleted'])
        && data.get('isDeleted', false) == true;
    }

    function isValidRecord(data, fields, groups) {
      return writesOnly(
          fields.concat(['formatVersion', 'ownerId', 'updatedAt', 'createdAt', 'editedAt', 'name']))
        && isText(data.name, 1, 80)
        && data.createdAt is timestamp
        && data.editedAt.keys().hasOnly(groups.concat(['name', 'geometry']))
        && isMilliseconds(data.editedAt.name)
        && isMilliseconds(data.editedAt.geometry);
    }

    // Longitudes continue past 180 when a line crosses the antimeridian.
    function isValidBounds(bounds) {
      return bounds is list && bounds.size() == 4
        && bounds[0] is number && bounds[2] is number && bounds[0] <= bounds[2]
        && isInRange(bounds[1], -90, 90) && isInRange(bounds[3], bounds[1], 90);
    }

    function isValidLine(data, fields, groups) {
      return isValidRecord(data, fields.concat(
          ['pointsId', 'pointCount', 'bounds', 'preview', 'distanceM', 'gainM', 'maxEleM']), groups)
        && data.pointsId.matches('[A-Za-z0-9_-]{1,64}')
        && data.pointCount is int && isInRange(data.pointCount, 2, 5000000)
        && isValidBounds(data.bounds)
        && isText(data.preview, 1, 20000)
        && isInRange(data.distanceM, 0, 10000000000)
        && isOptionalInRange(data, 'gainM', 0, 1000000000)
        && isOptionalInRange(data, 'maxEleM', -100000, 100000);
    }

    // Chunks are written before their record, so the record may not exist yet.
    function canWriteChunk(recordPath) {
      let data = request.resource.data;
      return isActiveUser(data.ownerId)
        && (resource == null || isUser(resource.data.ownerId))
        && (!exists(recordPath) || isOwnedAndLive(get(recordPath).data))
        && data.keys().hasOnly(['ownerId', 'editedAt', 'chunkCount', 'text'])
        && isMilliseconds(data.editedAt)
        && data.chunkCount is int && isInRange(data.chunkCount, 1, 500)
        && isText(data.text, 1, 250000);
    }

    match /tracks/{trackId} {
      function isValidTrack(data) {
        return isValidLine(data, ['activity', 'durationS', 'movingS'], ['activity'])
          && data.activity in ['hike', 'hunt', 'overland', 'boat', 'drive', 'other']
          && isMilliseconds(data.editedAt.activity)
          && isOptionalInRange(data, 'durationS', 0, 1000000000000)
          && isOptionalInRange(data, 'movingS', 0, 1000000000000);
      }

      allow get: if canGetOwned();
      allow list: if canListOwned();
      allow create, update: if canWriteRecord()
        && (isTombstone(request.resource.data) || isValidTrack(request.resource.data));

      match /chunks/{chunkId} {
        allow get: if canGetOwned();
        allow create, update: if canWriteChunk(/databases/$(database)/documents/tracks/$(trackId));
      }
    }

    match /routes/{routeId} {
      function isValidRoute(data) {
        return isValidLine(data, ['source', 'waypoints'], [])
          && data.source in ['drawn', 'gpx', 'community']
          && data.get('waypoints', []) is list
          && data.get('waypoints', []).size() <= 200;
      }

      allow get: if canGetOwned();
      allow list: if canListOwned();
      allow create, update: if canWriteRecord()
        && (isTombstone(request.resource.data) || isValidRoute(request.resource.data));

      match /chunks/{chunkId} {
        allow get: if canGetOwned();
        allow create, update: if canWriteChunk(/databases/$(database)/documents/routes/$(routeId));
      }
    }

    match /waypoints/{waypointId} {
      function isValidWaypoint(data) {
        return isValidRecord(data, ['lat', 'lon', 'ele', 'note'], ['note'])
          && hasPosition(data)
          && isOptionalInRange(data, 'ele', -100000, 100000)
          && isText(data.get('note', ''), 0, 2000)
          && isMilliseconds(data.editedAt.note);
      }

      allow get: if canGetOwned();
      allow list: if canListOwned();
      allow create, update: if canWriteRecord()
        && (isTombstone(request.resource.data) || isValidWaypoint(request.resource.data));
    }

    // shares has no rule: only Cloud Functions read and write it.
  }
}
