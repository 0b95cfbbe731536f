rules_version = '2';

// A client writes only its owner's profile and marks. Every other write is the server's, and a
// collection that isn't named here can't be read either.
service cloud.firestore {
  match /databases/{database}/documents {
    function me() {
      return request.auth.uid;
    }

    // An ID token outlives its account by up to an hour, and an Auth user whose address was never
    // proven has no account at all.
    function hasAccount() {
      return request.auth != null && exists(/databases/$(database)/documents/users/$(me()));
    }

    function isPairedKid() {
      return request.auth != null
        && request.auth.token.get('deviceId', null) is string
        && request.auth.token.deviceId == get(/databases/$(database)/documents/kids/$(me())).data.deviceId;
    }

    function isUser(id) {
      return hasAccount() && me() == id;
    }

    function isKid(id) {
      return isPairedKid() && me() == id;
    }

    // Devices sync by `updatedAt`, so it must be the database's own time.
    function isStamped(data) {
      return data.format == 1 && data.updatedAt == request.time;
    }

    // `size` counts an emoji as two, and the app's limits count it as one.
    function lengthOf(text) {
      return text.replace('(?s).', '_').size();
    }

    match /users/{userId} {
      function areNotices(notices) {
        return notices.keys().toSet() == [
            'emailTasks', 'emailAnswers', 'emailDigest',
            'deviceNewTask', 'deviceStarted', 'deviceNote', 'deviceDone'
          ].toSet()
          && notices.values().hasOnly([true, false]);
      }

      function isProfile(user) {
        return user.displayName.matches('[^\\p{Cc}\\p{Zl}\\p{Zp}]{1,80}')
          && user.displayName.trim() != ''
          && user.language in ['en', 'es', 'fr', 'de', 'pt', 'zh', 'hi', 'ar']
          && user.timeZone.matches('[A-Za-z0-9_+:/-]{1,64}')
          && lengthOf(user.companyValues) <= 5000
          && areNotices(user.notices);
      }

      // Not `isUser`: finding the document gone is how a device learns of a deleted account.
      allow get: if request.auth != null && me() == userId;
      allow update: if isUser(userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(
          ['displayName', 'language', 'timeZone', 'companyValues', 'notices', 'updatedAt'])
        && isProfile(request.resource.data)
        && isStamped(request.resource.data);

      match /marks/{taskId} {
        function isRevision(rev) {
          return rev is int && rev >= 0;
        }

        function isSnooze(snooze) {
          return snooze == null
            || (snooze.keys().hasOnly(['rev', 'hiddenUntil'])
              && isRevision(snooze.rev)
              && snooze.hiddenUntil is timestamp);
        }

        function isMark(mark) {
          return mark.keys().hasOnly(['taskId', 'readRev', 'snooze', 'format', 'updatedAt'])
            && mark.taskId == taskId
            && taskId.size() <= 64
            && isRevision(mark.get('readRev', 0))
            && isSnooze(mark.get('snooze', null));
        }

        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId)
          && isMark(request.resource.data)
          && isStamped(request.resource.data);
      }

      match /removals/{taskId} {
        allow read: if isUser(userId) || isKid(userId);
      }
    }

    match /persons/{personId} {
      allow read: if isUser(resource.data.ownerId);
    }

    match /tasks/{taskId} {
      // A removed member leaves a large group's tasks in batches, so the group itself is asked.
      function isOnTask() {
        let task = get(/databases/$(database)/documents/tasks/$(taskId)).data;
        return me() in task.participantIds
          && (task.get('groupId', null) == null
            || me() in [task.creatorId, task.assigneeUserId]
            || me() in get(/databases/$(database)/documents/groups/$(task.groupId)).data.participantIds);
      }

      allow read: if (hasAccount() || isPairedKid()) && me() in resource.data.participantIds;

      match /events/{eventId} {
        allow read: if hasAccount() && isOnTask();
      }

      match /messages/{messageId} {
        allow read: if hasAccount() && isOnTask();
      }
    }

    match /groups/{groupId} {
      allow read: if hasAccount() && me() in resource.data.participantIds;
    }

    match /kids/{kidId} {
      allow get: if isKid(kidId);
      allow read: if isUser(resource.data.parentId);
    }

    match /stamps/{stampId} {
      allow read: if isUser(resource.data.parentId);
      allow read: if isKid(resource.data.kidId);
    }

    match /deliveries/{deliveryId} {
      allow read: if isUser(resource.data.creatorId);
    }

    match /aiRuns/{runId} {
      allow read: if isUser(resource.data.userId);
    }
  }
}
