rules_version = '2';

// Default deny. A client writes only documents that it owns; Cloud Functions write the rest.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isAmong(userIds) {
      return isSignedIn() && request.auth.uid in userIds;
    }

    // Lets a listener wait for a document to be created, or observe its deletion.
    function isAbsent() {
      return isSignedIn() && resource == null;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function getEvent(eventId) {
      let collection = eventId.matches('tournament-.*') ? 'tournaments' : 'leagues';
      return get(/databases/$(database)/documents/$(collection)/$(eventId)).data;
    }

    function isEventOrganizer(eventId) {
      return isSignedIn() && isAmong(getEvent(eventId).organizerIds);
    }

    function isEventMember(eventId) {
      let membership = /databases/$(database)/documents/memberships/$(eventId + '_' + request.auth.uid);
      return exists(membership) && get(membership).data.grants.size() > 0;
    }

    function isPublicOrOrganizedByCaller(event) {
      return isSignedIn() && (event.visibility == 'public' || isAmong(event.organizerIds));
    }

    function canViewEvent(eventId) {
      return isSignedIn()
        && (isPublicOrOrganizedByCaller(getEvent(eventId)) || isEventMember(eventId));
    }

    // Accounts

    match /users/{userId} {
      function isValidProfile(user) {
        return user.displayName is string
          && user.displayName.size() <= 60
          && user.displayName.matches('\\S+( \\S+)*')
          && user.displayName.matches('[^\\p{Cc}\\x{202A}-\\x{202E}\\x{2066}-\\x{2069}]*')
          && user.skillRating is number
          && float(user.skillRating) in [2.0, 2.5, 3.0, 3.5, 4.0, 4.5, 5.0, 5.5];
      }

      allow get: if isSignedIn();
      allow update: if isUser(userId)
        && changesOnly(['displayName', 'skillRating'])
        && isValidProfile(request.resource.data);

      match /private/settings {
        function isValidHome(settings) {
          return (settings.homeLat == null && settings.homeLng == null && settings.homePlaceName == null)
            || (settings.homeLat is number && math.abs(settings.homeLat) <= 90
              && settings.homeLng is number && math.abs(settings.homeLng) <= 180
              && settings.homePlaceName is string && settings.homePlaceName.size() <= 100);
        }

        function isValidSettings(settings) {
          return isValidHome(settings)
            && settings.pushTokens is list && settings.pushTokens.size() <= 20
            && settings.mutedKinds is list
            && settings.mutedKinds.hasOnly(['match_soon', 'schedule_change', 'result', 'invite',
              'payment', 'announcement', 'challenge', 'registration']);
        }

        allow get: if isUser(userId);
        allow update: if isUser(userId)
          && changesOnly(['homeLat', 'homeLng', 'homePlaceName', 'pushTokens', 'mutedKinds'])
          && isValidSettings(request.resource.data);
      }

      match /private/account {
        allow get: if isUser(userId);
      }
    }

    match /playerRecords/{userId} {
      allow get: if isUser(userId);
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && changesOnly(['readAt'])
        && request.resource.data.readAt is int;
    }

    // Events. A query must filter on visibility or organizerIds.

    match /{eventCollection}/{eventId} {
      function isEventCollection() {
        return eventCollection in ['leagues', 'tournaments'];
      }

      allow list: if isEventCollection() && isPublicOrOrganizedByCaller(resource.data);
      allow get: if isEventCollection() && isSignedIn()
        && (isPublicOrOrganizedByCaller(resource.data) || isEventMember(eventId));

      match /private/secrets {
        allow get: if isEventCollection() && isEventOrganizer(eventId);
      }
    }

    // Documents as visible as their event. A query must filter on eventId.

    match /seasons/{seasonId} {
      allow read: if canViewEvent(resource.data.eventId);
    }

    match /divisions/{divisionId} {
      allow read: if canViewEvent(resource.data.eventId);
    }

    match /rosters/{competitionId} {
      allow read: if canViewEvent(resource.data.eventId);
    }

    match /announcements/{announcementId} {
      allow read: if canViewEvent(resource.data.eventId);
    }

    match /standings/{competitionId} {
      allow get: if isAbsent();
      allow read: if canViewEvent(resource.data.eventId);
    }

    match /brackets/{divisionId} {
      allow get: if isAbsent() || canViewEvent(resource.data.eventId);
    }

    match /checkInLists/{eventId} {
      allow get: if canViewEvent(eventId);
    }

    // Ladders. A query must filter on awaitedPlayerIds.

    match /ladders/{seasonId} {
      allow get: if isAbsent() || canViewEvent(resource.data.eventId);
      allow list: if isAmong(resource.data.awaitedPlayerIds);
    }

    // Schedules. A query of absences must filter on viewerIds or eventId.

    match /byeLists/{seasonId} {
      allow get: if isAbsent() || canViewEvent(resource.data.eventId);
    }

    match /schedules/{seasonId} {
      allow get: if isAbsent() || isEventOrganizer(resource.data.eventId);
    }

    match /absences/{absenceId} {
      allow read: if isAmong(resource.data.viewerIds) || isEventOrganizer(resource.data.eventId);
    }

    // Registration

    match /teams/{teamId} {
      allow read: if isAmong(resource.data.inviteeIds) || canViewEvent(resource.data.eventId);
    }

    match /registrations/{registrationId} {
      allow read: if isUser(resource.data.userId) || isEventOrganizer(resource.data.eventId);
    }

    // An invite by e-mail is hidden from organizers, since it would reveal the address's owner.
    match /guestInvites/{guestId} {
      allow read: if isUser(resource.data.inviteeId)
        || (resource.data.addressedBy == 'username' && isEventOrganizer(resource.data.eventId));
    }

    // Money. A query must filter on the player field or on eventId.

    match /balances/{teamId} {
      allow get: if isAbsent();
      allow read: if isAmong(resource.data.memberIds) || isEventOrganizer(resource.data.eventId);
    }

    match /payments/{paymentId} {
      allow read: if isUser(resource.data.payerId) || isEventOrganizer(resource.data.eventId);
    }

    match /ledger/{entryId} {
      allow read: if isUser(resource.data.payerId) || isEventOrganizer(resource.data.eventId);
    }

    match /payouts/{payoutId} {
      allow read: if isEventOrganizer(resource.data.eventId);
    }

    // Matches. A query must filter on published, and on playerIds or eventId.

    match /matches/{matchId} {
      function canViewMatch(matchData) {
        return (matchData.published == true
            && (isAmong(matchData.playerIds) || canViewEvent(matchData.eventId)))
          || isEventOrganizer(matchData.eventId);
      }

      allow get: if isAbsent();
      allow read: if canViewMatch(resource.data);

      match /sequences/{sequenceId} {
        function getMatch() {
          return get(/databases/$(database)/documents/matches/$(matchId)).data;
        }

        function isSeasonReadOnly(seasonId) {
          let season = /databases/$(database)/documents/seasons/$(seasonId);
          return get(season).data.status in ['archived', 'cancelled'];
        }

        // Archiving a season cancels its unsettled matches, so a live point reads no season.
        function canScoreMatch(matchData) {
          return matchData.published == true
            && matchData.isCancelled == false
            && (isAmong(matchData.playerIds) || isEventOrganizer(matchData.eventId))
            && (matchData.settledAt == null
              || matchData.seasonId == null
              || !isSeasonReadOnly(matchData.seasonId));
        }

        function isValidNewSequence(sequence) {
          return sequence.keys().hasOnly(['id', 'ownerId', 'attempt', 'entries', 'takenOver'])
            && sequence.id == sequenceId && sequenceId.matches('[A-Za-z0-9][A-Za-z0-9-]{0,63}')
            && sequence.attempt is int && sequence.attempt <= getMatch().attempt
            && sequence.takenOver is list && sequence.takenOver.size() <= 100
            && sequence.takenOver.join(',').matches('([A-Za-z0-9-]{1,64}:[0-9]{1,4},?)*')
            && sequence.takenOver.join(',').size() <= 7000;
        }

        function canWriteSequence(sequence) {
          return isUser(sequence.ownerId) && canScoreMatch(getMatch())
            && sequence.entries is string && sequence.entries.size() <= 2000
            && sequence.entries.matches('[ABabseuTVFGnpXYw]*');
        }

        function isAppendOnly() {
          let storedEntries = resource.data.entries;
          return changesOnly(['entries'])
            && (storedEntries == ''
              || request.resource.data.entries[0:storedEntries.size()] == storedEntries);
        }

        allow read: if canViewMatch(getMatch());
        allow create: if canWriteSequence(request.resource.data)
          && isValidNewSequence(request.resource.data);
        allow update: if canWriteSequence(request.resource.data) && isAppendOnly();
      }
    }
  }
}
