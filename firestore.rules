rules_version = '2';

// What no rule here allows is refused: money, roles and approvals are written only by functions.
service cloud.firestore {
  match /databases/{database}/documents {
    // A deleted user's token stays valid for up to an hour, so the profile must still stand.
    function isLive() {
      return request.auth != null
        && get(/databases/$(database)/documents/users/$(request.auth.uid)).data.deleting == false;
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId && isLive();
    }

    function isAdminOf(placeId) {
      return request.auth != null
        && exists(/databases/$(database)/documents/trustAdmins/$(placeId + '_' + request.auth.uid))
        && isLive();
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, least, most) {
      return value is string && value.size() >= least && value.size() <= most;
    }

    // Accounts

    match /users/{userId} {
      function isProfile(user) {
        return isText(user.displayName, 0, 80)
          && user.language in ['en', 'hi', 'gu', 'mr', 'kn', 'ta']
          && user.sect in ['digambar', 'shwetambar', 'other']
          && (user.pan == null || user.pan.matches('[A-Z]{5}[0-9]{4}[A-Z]'))
          && (user.address == null || isText(user.address, 0, 200))
          && user.mutedTopics is list
          && user.mutedTopics.size() <= 4
          && user.mutedTopics.hasOnly(['payments', 'pledges', 'ads', 'support']);
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['displayName', 'language', 'sect', 'pan', 'address', 'mutedTopics'])
        && isProfile(request.resource.data);
    }

    match /supportTickets/{ticketId} {
      allow read: if isUser(resource.data.userId);
    }

    // Trusts

    match /places/{placeId} {
      allow list: if resource.data.status == 'approved';
      // A suspended trust's page still opens from its receipts.
      allow get: if resource == null
        || resource.data.status in ['approved', 'suspended']
        || isAdminOf(placeId);
    }

    match /trustAdmins/{linkId} {
      allow read: if isUser(resource.data.userId);
    }

    function isShownOrOwn() {
      return resource.data.visible == true || isAdminOf(resource.data.placeId);
    }

    match /posts/{postId} {
      allow get: if resource == null;
      allow read: if isShownOrOwn();
    }

    match /photos/{photoId} {
      allow get: if resource == null;
      allow read: if isShownOrOwn();
    }

    match /facilities/{facilityId} {
      allow read;
    }

    match /donationCategories/{categoryId} {
      allow read;
    }

    // Money

    match /payments/{paymentId} {
      allow read: if isUser(resource.data.userId);
    }

    match /paymentDonors/{paymentId} {
      allow get: if isUser(resource.data.userId);
    }

    match /donations/{donationId} {
      allow read: if isUser(resource.data.userId);
    }

    match /pledgeAllocations/{allocationId} {
      allow read: if isUser(resource.data.userId);
    }

    match /receipts/{receiptId} {
      allow read: if isUser(resource.data.userId);
      allow read: if isAdminOf(resource.data.placeId);
    }

    match /pledges/{pledgeId} {
      allow read: if isUser(resource.data.userId);
      allow read: if isAdminOf(resource.data.placeId);
    }

    match /givingSummaries/{userId} {
      allow get: if isUser(userId);
    }

    match /trustTotals/{totalsId} {
      allow get: if resource == null && isLive();
      allow read: if isAdminOf(resource.data.placeId);
    }

    // Published by the operator

    match /{collection}/{id} {
      allow read: if collection in [
        'calendarDays', 'observances', 'almanacYears', 'thoughts',
        'texts', 'textSections', 'catalogues', 'mediaItems'
      ];
    }
  }
}
