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

    // A post id is `{authorId}_{uuid}`, so an attachment has an owner before its post exists.
    function getPostAuthorId(postId) {
      return postId.split('_')[0];
    }

    function getPost(postId) {
      return get(/databases/$(database)/documents/posts/$(postId)).data;
    }

    function isBytes(value, maxSize) {
      return value is bytes && value.size() > 0 && value.size() <= maxSize;
    }

    match /posts/{postId} {
      function getContentFields() {
        return [
          'authorName', 'type', 'title', 'body', 'lat', 'lon', 'geohashPrefixes',
          'photoUrls', 'thumbnail', 'trackId', 'lineSummary', 'updatedAt'
        ];
      }

      function hasGeohashPrefixes(prefixes) {
        let geohash = prefixes[4];
        return geohash.matches('[0-9b-hjkmnp-z]{5}')
          && prefixes == [geohash[0:1], geohash[0:2], geohash[0:3], geohash[0:4], geohash];
      }

      function isStoredPhoto(photoUrl) {
        let photoId = photoUrl.split('/')[3];
        return photoUrl == 'posts/' + postId + '/photos/' + photoId
          && existsAfter(/databases/$(database)/documents/posts/$(postId)/photos/$(photoId));
      }

      function hasStoredPhotos(post) {
        let count = post.photoUrls.size();
        return post.photoUrls is list && count <= 4 && post.photoUrls.toSet().size() == count
          && (count == 0 ? post.thumbnail == null : isBytes(post.thumbnail, 30000))
          && (count < 1 || isStoredPhoto(post.photoUrls[0]))
          && (count < 2 || isStoredPhoto(post.photoUrls[1]))
          && (count < 3 || isStoredPhoto(post.photoUrls[2]))
          && (count < 4 || isStoredPhoto(post.photoUrls[3]));
      }

      function isLineSummary(summary) {
        return summary.keys().hasOnly(['preview', 'distanceM', 'gainM'])
          && isText(summary.preview, 1, 2000)
          && isInRange(summary.distanceM, 0, 1000000000)
          && (summary.gainM == null || isInRange(summary.gainM, 0, 1000000000));
      }

      function hasStoredLine(post) {
        return post.trackId == null
          ? post.lineSummary == null
          : isText(post.trackId, 1, 64) && isLineSummary(post.lineSummary)
            && existsAfter(/databases/$(database)/documents/posts/$(postId)/lines/$(post.trackId));
      }

      function hasValidContent(post) {
        return post.authorName == get(/databases/$(database)/documents/users/$(request.auth.uid)).data.displayName
          && post.type in ['route', 'condition', 'tip']
          && isText(post.title, 1, 100) && post.title.trim() != ''
          && isText(post.body, 0, 2000)
          && hasPosition(post) && hasGeohashPrefixes(post.geohashPrefixes)
          && hasStoredPhotos(post) && hasStoredLine(post)
          && post.updatedAt == request.time;
      }

      function isNewPost(post) {
        return post.keys().hasOnly(getContentFields().concat(
            ['formatVersion', 'authorId', 'createdAt', 'reportCount', 'hidden']))
          && post.formatVersion == 1
          && post.authorId == request.auth.uid
          && post.createdAt == request.time
          && post.reportCount == 0
          && post.hidden == false;
      }

      function isReadable(post) {
        return post.hidden == false || post.authorId == request.auth.uid;
      }

      // `expiresAt` is the TTL field: publishing clears it, and an abandoned upload expires.
      function isNewAttachment(attachment, contentFields) {
        return isActiveUser(getPostAuthorId(postId))
          && attachment.keys().hasOnly(contentFields.concat(['formatVersion', 'authorId', 'expiresAt']))
          && attachment.formatVersion == 1
          && attachment.authorId == request.auth.uid
          && attachment.expiresAt is timestamp;
      }

      function isClearingExpiry() {
        return isUser(getPostAuthorId(postId))
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['expiresAt'])
          && request.resource.data.expiresAt == null;
      }

      allow get: if isSignedIn() && (resource == null || isReadable(resource.data));
      allow list: if isSignedIn() && request.query.limit <= 20 && isReadable(resource.data);
      allow create: if isActiveUser(getPostAuthorId(postId))
        && isNewPost(request.resource.data)
        && hasValidContent(request.resource.data);
      allow update: if isActiveUser(resource.data.authorId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(getContentFields())
        && hasValidContent(request.resource.data);
      allow delete: if isUser(getPostAuthorId(postId));

      match /photos/{photoId} {
        allow get: if isUser(getPostAuthorId(postId))
          || (isSignedIn() && getPost(postId).hidden == false
            && ('posts/' + postId + '/photos/' + photoId) in getPost(postId).photoUrls);
        allow create: if isNewAttachment(request.resource.data, ['jpeg', 'thumbnail'])
          && isBytes(request.resource.data.jpeg, 300000)
          && isBytes(request.resource.data.thumbnail, 30000);
        allow update: if isClearingExpiry();
        allow delete: if isUser(getPostAuthorId(postId));
      }

      match /lines/{lineId} {
        allow get: if isUser(getPostAuthorId(postId))
          || (isSignedIn() && getPost(postId).hidden == false && getPost(postId).trackId == lineId);
        allow create: if isNewAttachment(request.resource.data, ['points'])
          && isText(request.resource.data.points, 1, 400000);
        allow update: if isClearingExpiry();
        allow delete: if isUser(getPostAuthorId(postId));
      }
    }

    // The id allows one report per user and post; a repeated report replaces the first.
    match /reports/{reportId} {
      function isValidReport(report) {
        return report.keys().hasOnly(['formatVersion', 'postId', 'reporterId', 'reason', 'createdAt'])
          && report.formatVersion == 1
          && isActiveUser(report.reporterId)
          && reportId == report.postId + '_' + report.reporterId
          && report.reason in ['spam', 'offensive', 'unsafe', 'private', 'other']
          && report.createdAt == request.time
          && getPost(report.postId).authorId != report.reporterId
          && getPost(report.postId).hidden == false;
      }

      allow create, update: if isValidReport(request.resource.data);
    }
  }
}
