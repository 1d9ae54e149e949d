rules_version = '2';

// Whatever is not allowed here is denied. Status, penalties, standings, the course, event
// membership and a deletion's state are written only by the functions and the organiser's tool.
// A batch may look up 20 documents, so every write below looks up the same two.
service cloud.firestore {
  match /databases/{database}/documents {
    function isMe(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isEnteredIn(eventId) {
      return exists(/databases/$(database)/documents/drivers/$(request.auth.uid)/entries/$(eventId));
    }

    function participant(id) {
      return get(/databases/$(database)/documents/participants/$(id)).data;
    }

    // A token outlives its deleted user by up to an hour.
    function mayWriteAs(userId) {
      return isMe(userId) && !exists(/databases/$(database)/documents/deletionRequests/$(userId));
    }

    // An acknowledgement can be lost, and the phone then sends the same thing again.
    function isRetry() {
      return request.resource.data == resource.data;
    }

    // Comparing anything but a number with a number fails, so this checks the type too.
    function isWithin(value, least, most) {
      return value >= least && value <= most;
    }

    function isCount(value, most) {
      return value is int && isWithin(value, 0, most);
    }

    function isRevision(value) {
      return value is int && isWithin(value, 1, 1000000);
    }

    function isId(value) {
      return value is string && isWithin(value.size(), 1, 200);
    }

    match /events/{eventId} {
      allow get: if isEnteredIn(eventId);
    }

    match /routePoints/{id} {
      allow read: if isEnteredIn(resource.data.eventId);
    }

    match /routeParts/{id} {
      allow read: if isEnteredIn(resource.data.eventId);
    }

    match /checkpoints/{id} {
      allow read: if isEnteredIn(resource.data.eventId);
    }

    match /speedZones/{id} {
      allow read: if isEnteredIn(resource.data.eventId);
    }

    match /leaderboard/{participantId} {
      allow read: if isEnteredIn(resource.data.eventId);
    }

    match /participants/{id} {
      allow read: if isMe(resource.data.userId);
      allow update: if mayWriteAs(resource.data.userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['checklistDoneAt'])
        && request.resource.data.checklistDoneAt is timestamp;
    }

    match /deletionRequests/{userId} {
      allow get: if isMe(userId);
      allow create: if isMe(userId)
        && request.resource.data.size() == 4
        && request.resource.data.id == userId
        && request.resource.data.userId == userId
        && request.resource.data.createdAt is timestamp
        && request.resource.data.state == 'pending';
    }

    match /trips/{tripId} {
      // Each check reads every field by name, so counting the fields leaves room for no other.
      function isTrip(trip) {
        return trip.size() == 12
          && trip.id == tripId
          && trip.participantId == tripId
          && trip.userId == participant(tripId).userId
          && trip.eventId == participant(tripId).eventId
          && trip.state == (trip.finishedAt == null ? 'active' : 'finished')
          && trip.startedAt == trip.stints[0].from
          && (trip.finishedAt == null || trip.finishedAt >= trip.startedAt)
          && (trip.retiredAt == null || trip.retiredAt >= trip.startedAt)
          && isWithin(trip.distanceKm, 0, 100000)
          && isCount(trip.movingSeconds, 100000000)
          && trip.stints.size() <= 50
          && isStint(trip.stints[trip.stints.size() - 1])
          && isRevision(trip.revision);
      }

      function isStint(stint) {
        return stint.size() == 2
          && isId(stint.recorderId)
          && stint.from is timestamp;
      }

      function isTakeover(before, after) {
        return after.size() == before.size() + 1
          && after[0:before.size()] == before
          && after[before.size()].from > before[before.size() - 1].from;
      }

      function movesOn(before, after) {
        return before.state == 'active'
          && (before.retiredAt == null || after.retiredAt >= before.retiredAt)
          && (after.stints == before.stints ? after.revision > before.revision : isTakeover(before.stints, after.stints));
      }

      allow get: if isMe(participant(tripId).userId);
      // The start window is not checked: an offline phone may have missed a postponement.
      allow create: if mayWriteAs(participant(tripId).userId)
        && isTrip(request.resource.data)
        && request.resource.data.stints.size() == 1;
      allow update: if mayWriteAs(resource.data.userId)
        && isTrip(request.resource.data)
        && (isRetry() || movesOn(resource.data, request.resource.data));

      // Not tied to the trip's state: a backlog may arrive hours after the finish.
      function mayAddToTrip() {
        return mayWriteAs(get(/databases/$(database)/documents/trips/$(tripId)).data.userId);
      }

      function mayWriteEntry(id, entry) {
        return mayAddToTrip()
          && entry.id == id
          && entry.tripId == tripId
          && isRevision(entry.revision)
          && (resource == null || isRetry() || entry.revision > resource.data.revision);
      }

      match /{kind}/{id} {
        allow read: if kind in ['trackPoints', 'stages', 'charges', 'breaks', 'gaps', 'penalties']
          && isMe(participant(tripId).userId);
      }

      match /trackPoints/{id} {
        function isPoint(point) {
          return point.size() == 12
            && point.id == id
            && point.tripId == tripId
            && isId(point.recorderId)
            && point.ts is timestamp
            && isWithin(point.lat, -90, 90)
            && isWithin(point.lng, -180, 180)
            && isWithin(point.speedKmh, 0, 400)
            && isWithin(point.accuracyM, 0.1, 50)
            && isCount(point.distanceM, 100000000)
            && isCount(point.movingS, 100000000)
            && (point.warnedAt == null || point.warnedAt is timestamp)
            && point.mocked is bool;
        }

        allow create: if mayAddToTrip()
          && isPoint(request.resource.data);
        allow update: if mayAddToTrip()
          && isRetry();
      }

      match /batches/{id} {
        allow create: if mayAddToTrip()
          && request.resource.data.size() == 2
          && isId(request.resource.data.recorderId)
          && request.resource.data.times is list
          && isWithin(request.resource.data.times.size(), 1, 200);
        allow update: if mayAddToTrip()
          && isRetry();
      }

      match /stages/{id} {
        function isStage(stage) {
          return stage.size() == 7
            && isId(stage.checkpointId)
            && stage.arrivedAt is timestamp
            && (stage.batteryPct == null || isCount(stage.batteryPct, 100))
            && (stage.energyKwh == null || isWithin(stage.energyKwh, 0, 200));
        }

        allow create, update: if mayWriteEntry(id, request.resource.data)
          && isStage(request.resource.data);
      }

      match /charges/{id} {
        function isCharge(charge) {
          return charge.size() == 9
            && charge.startAt is timestamp
            && charge.endAt > charge.startAt
            && isCount(charge.pctBefore, charge.pctAfter)
            && isCount(charge.pctAfter, 100)
            && (charge.kwhAdded == null || isWithin(charge.kwhAdded, 0, 200))
            && charge.deleted is bool;
        }

        allow create, update: if mayWriteEntry(id, request.resource.data)
          && isCharge(request.resource.data);
      }

      match /breaks/{id} {
        function isBreak(entry) {
          return entry.size() == 6
            && entry.startAt is timestamp
            && (entry.endAt == null || entry.endAt > entry.startAt)
            && entry.deleted is bool;
        }

        allow create, update: if mayWriteEntry(id, request.resource.data)
          && isBreak(request.resource.data);
      }

      match /gaps/{id} {
        function isGap(gap) {
          return gap.size() == 6
            && gap.startAt is timestamp
            && gap.endAt > gap.startAt
            && gap.cause in ['permission', 'locationOff', 'appStopped', 'noFix'];
        }

        allow create, update: if mayWriteEntry(id, request.resource.data)
          && isGap(request.resource.data);
      }
    }
  }
}
