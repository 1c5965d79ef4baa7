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

      // Also while it is being deleted, so that a deletion that failed can be finished.
      allow get: if request.auth != null && request.auth.uid == userId && resource != null;
      allow update: if isUser(userId)
        && changesOnly(['displayName', 'language', 'sect', 'pan', 'address', 'mutedTopics'])
        && isProfile(request.resource.data);
    }

    match /supportTickets/{ticketId} {
      allow read: if isUser(resource.data.userId);
    }

    match /mandirLayouts/{userId} {
      function isIdol(idol) {
        return idol.size() == 4
          && idol.idolId.matches('jina-[0-9]{1,2}')
          && idol.x + idol.y + idol.scale <= 3;
      }

      function isIdolAt(idols, index) {
        return idols.size() <= index || isIdol(idols[index]);
      }

      // Rules have no loops.
      function areIdols(idols) {
        return idols is list && idols.size() <= 24
          && isIdolAt(idols, 0) && isIdolAt(idols, 1) && isIdolAt(idols, 2)
          && isIdolAt(idols, 3) && isIdolAt(idols, 4) && isIdolAt(idols, 5)
          && isIdolAt(idols, 6) && isIdolAt(idols, 7) && isIdolAt(idols, 8)
          && isIdolAt(idols, 9) && isIdolAt(idols, 10) && isIdolAt(idols, 11)
          && isIdolAt(idols, 12) && isIdolAt(idols, 13) && isIdolAt(idols, 14)
          && isIdolAt(idols, 15) && isIdolAt(idols, 16) && isIdolAt(idols, 17)
          && isIdolAt(idols, 18) && isIdolAt(idols, 19) && isIdolAt(idols, 20)
          && isIdolAt(idols, 21) && isIdolAt(idols, 22) && isIdolAt(idols, 23);
      }

      allow get: if isUser(userId);
      allow create, update: if isUser(userId)
        && request.resource.data.keys().hasOnly(['backgroundId', 'idols'])
        && isText(request.resource.data.backgroundId, 1, 20)
        && areIdols(request.resource.data.idols);
    }

    match /ads/{adId} {
      function postersFields() {
        return ['userId', 'title', 'body', 'category', 'city', 'contact', 'status', 'submittedAt'];
      }

      function isContact(contact) {
        return contact.matches('[\\w.+-]+@[a-z0-9-]+(\\.[a-z0-9-]+)*\\.[a-z]{2,}')
          || (contact.matches('https://[a-z0-9-]+(\\.[a-z0-9-]+)*\\.[a-z]{2,}([/?#]\\S*)?')
            && !contact.matches('.*\\D(91|0)?[6-9]\\d{9}(\\D.*)?'));
      }

      // Whatever its poster writes goes back for review.
      function isOwnSubmission(ad) {
        return isUser(ad.userId)
          && ad.status == 'pending'
          && ad.submittedAt is int
          && isText(ad.title, 1, 60)
          && isText(ad.body, 1, 500)
          && ad.category in ['shop', 'food', 'services', 'education', 'travel', 'other']
          && isText(ad.city, 1, 120)
          && isText(ad.contact, 1, 200)
          && isContact(ad.contact);
      }

      allow read: if resource.data.status == 'approved' || isUser(resource.data.userId);
      allow create: if isOwnSubmission(request.resource.data)
        && adId.matches('[a-z0-9][a-z0-9-]{0,39}')
        && request.resource.data.keys().hasOnly(postersFields())
        && get(/databases/$(database)/documents/adPermits/$(request.auth.uid)).data.adId == adId;
      allow update: if isOwnSubmission(request.resource.data)
        && resource.data.userId == request.auth.uid
        && changesOnly(postersFields());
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

    // A trust lists its pledges through a function: `userId` would show which numbers have accounts.
    match /pledges/{pledgeId} {
      allow read: if isUser(resource.data.userId);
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
