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
