rules_version = '2';

// Clients read within their tenant, role and departments. They write only
// documents that they own. Everything else, roles and plans included, is
// written by Cloud Functions, which bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /tenants/{tenantId} {
      function getUser() {
        return get(/databases/$(database)/documents/tenants/$(tenantId)/users/$(request.auth.uid)).data;
      }

      // Claims go stale, so the user document decides whether they still count.
      // A password-only session has no claims.
      function isMember() {
        return request.auth != null
          && request.auth.token.get('tenantId', null) == tenantId
          && getUser().active
          && getUser().sessionVersion == request.auth.token.sessionVersion;
      }

      function hasRole(roles) {
        return isMember() && request.auth.token.role in roles && getUser().role in roles;
      }

      function isStaff() {
        return hasRole(['technician', 'dispatcher', 'manager', 'admin', 'reseller']);
      }

      function isAdmin() {
        return hasRole(['admin', 'reseller']);
      }

      function isOwner(data) {
        return isMember() && data.ownerId == request.auth.uid;
      }

      function isInVisibleDepartment() {
        return getUser().visibleDepartmentIds == null
          || resource.data.departmentId in getUser().visibleDepartmentIds;
      }

      // A record whose creating command is still queued does not exist yet.
      function canGetScoped() {
        return isStaff() && (resource == null || isInVisibleDepartment());
      }

      function canListScoped() {
        return isStaff() && isInVisibleDepartment();
      }

      function isPortalUser() {
        return hasRole(['portal']) && getUser().customerId is string;
      }

      function isOwnCustomer(data) {
        return isPortalUser() && data.customerId == getUser().customerId;
      }

      // A message or file is hidden together with its ticket, before any job has updated it.
      function isInPortalTicket(data) {
        return isOwnCustomer(data)
          && isOwnCustomer(get(/databases/$(database)/documents/tenants/$(tenantId)/portalTickets/$(data.ticketId)).data);
      }

      allow get: if isStaff();

      match /users/{userId} {
        // A portal user's document has no department that could scope it.
        function isVisibleUser() {
          return getUser().visibleDepartmentIds == null || resource.data.customerId == null;
        }

        allow get: if isMember() && userId == request.auth.uid;
        allow get: if isStaff() && (resource == null || isVisibleUser());
        allow list: if isStaff() && isVisibleUser();
      }

      match /departments/{departmentId} {
        allow read: if isStaff();
      }

      match /invitations/{invitationId} {
        allow read: if isAdmin();
      }

      match /workflowStatuses/{statusId} {
        allow read: if isStaff();
      }

      match /ticketCategories/{categoryId} {
        allow read: if isStaff();
      }

      match /customers/{customerId} {
        allow get: if canGetScoped();
        allow list: if canListScoped();
      }

      match /contacts/{contactId} {
        allow get: if canGetScoped();
        allow list: if canListScoped();
      }

      match /customerEvents/{eventId} {
        allow get: if canGetScoped();
        allow list: if canListScoped();
      }

      match /tickets/{ticketId} {
        allow get: if canGetScoped();
        allow list: if canListScoped();
      }

      match /ticketEntries/{entryId} {
        allow get: if canGetScoped();
        allow list: if canListScoped();
      }

      match /tasks/{taskId} {
        allow get: if canGetScoped();
        allow list: if canListScoped();
      }

      match /checklistItems/{itemId} {
        allow get: if canGetScoped();
        allow list: if canListScoped();
      }

      match /recurringTickets/{templateId} {
        allow get: if canGetScoped();
        allow list: if canListScoped();
      }

      // Saved filters are in every plan and stay writable while read-only.
      match /savedFilters/{filterId} {
        function isIdOrNull(value) {
          return value == null || (value is string && value.size() <= 128);
        }

        function isValidFilter(criteria) {
          return criteria.keys().hasOnly(['isClosed', 'statusId', 'priority', 'assigneeId', 'customerId', 'hasFollowUp', 'isSpam'])
            && criteria.get('isClosed', false) is bool
            && criteria.get('hasFollowUp', false) is bool
            && criteria.get('isSpam', false) is bool
            && criteria.get('priority', 'low') in ['low', 'normal', 'high', 'critical']
            && isIdOrNull(criteria.get('statusId', null))
            && isIdOrNull(criteria.get('assigneeId', null))
            && isIdOrNull(criteria.get('customerId', null));
        }

        function isValid(data) {
          return data.keys().hasOnly(['id', 'tenantId', 'ownerId', 'createdAt', 'updatedAt', 'name', 'filter', 'isDeleted'])
            && data.id == filterId
            && data.tenantId == tenantId
            && data.createdAt is timestamp
            && data.updatedAt is timestamp
            && data.name is string
            && data.name.size() > 0
            && data.name.size() <= 40
            && data.isDeleted is bool
            && isValidFilter(data.filter);
        }

        allow read: if isOwner(resource.data);
        allow create: if isOwner(request.resource.data) && isValid(request.resource.data);
        allow update: if isOwner(resource.data) && isOwner(request.resource.data) && isValid(request.resource.data);
      }

      match /attachments/{attachmentId} {
        allow get: if canGetScoped();
        allow list: if canListScoped();
      }

      // A chunk has the scope of its attachment, and is unreadable without one.
      match /attachmentChunks/{chunkId} {
        function getAttachment() {
          return get(/databases/$(database)/documents/tenants/$(tenantId)/attachments/$(resource.data.attachmentId)).data;
        }

        allow get: if isStaff()
          && getAttachment().departmentId is string
          && (getUser().visibleDepartmentIds == null
            || getAttachment().departmentId in getUser().visibleDepartmentIds);
        allow get: if isInPortalTicket(getAttachment()) && getAttachment().isPublic == true;
      }

      match /callbacks/{callbackId} {
        allow get: if canGetScoped();
        allow list: if canListScoped();
      }

      match /portalAccesses/{contactId} {
        allow get: if canGetScoped();
        allow list: if canListScoped();
      }

      // Rules cannot hide a field, so portal users read these reduced copies instead of the staff's records.
      match /portalTenants/{portalTenantId} {
        allow read: if isPortalUser();
      }

      match /portalTickets/{ticketId} {
        allow get: if isPortalUser() && resource == null;
        allow read: if isOwnCustomer(resource.data);
      }

      match /portalMessages/{messageId} {
        allow read: if isInPortalTicket(resource.data);
      }

      match /portalCallbacks/{callbackId} {
        allow read: if isOwnCustomer(resource.data);
      }

      match /cannedReplies/{cannedReplyId} {
        allow read: if isStaff();
      }

      // Mail is in every plan, and a signature stays writable while read-only.
      match /mailSignatures/{userId} {
        function isValid(data) {
          return data.keys().hasOnly(['id', 'tenantId', 'ownerId', 'createdAt', 'updatedAt', 'signature'])
            && data.id == userId
            && data.ownerId == userId
            && data.tenantId == tenantId
            && data.createdAt is timestamp
            && data.updatedAt is timestamp
            && data.signature is string
            && data.signature.size() <= 2000;
        }

        allow get: if isMember() && userId == request.auth.uid;
        allow list: if isOwner(resource.data);
        allow create, update: if isOwner(request.resource.data) && isValid(request.resource.data);
      }

      match /mailboxes/{mailboxId} {
        allow read: if isStaff();
      }

      match /mailboxStates/{mailboxId} {
        allow read: if isAdmin();
      }

      match /auditEntries/{entryId} {
        allow read: if isAdmin();
      }

      match /commandReceipts/{receiptId} {
        allow read: if isOwner(resource.data);
      }

      // The read mark and the settings are in every plan and stay writable while read-only.
      match /notifications/{notificationId} {
        allow read: if isOwner(resource.data) && isInVisibleDepartment();
        allow update: if isOwner(resource.data)
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['isRead'])
          && request.resource.data.isRead == true;
      }

      match /notificationSettings/{userId} {
        function isChoiceMap(choices) {
          return choices.keys().hasOnly([
              'ticketAssigned', 'customerReplied', 'mailBounced', 'noteAdded', 'followUpDue',
              'slaBreached', 'dispatchFailed', 'ticketUnassigned', 'trialEnding', 'trialEnded', 'callbackRequested'
            ])
            && choices.values().hasOnly([true, false]);
        }

        function isValid(data) {
          return data.keys().hasOnly(['id', 'tenantId', 'ownerId', 'createdAt', 'updatedAt', 'device', 'mail', 'allReadAt'])
            && data.id == userId
            && data.ownerId == userId
            && data.tenantId == tenantId
            && data.createdAt is timestamp
            && data.updatedAt is timestamp
            && data.get('allReadAt', request.time) is timestamp
            && isChoiceMap(data.device)
            && isChoiceMap(data.mail);
        }

        allow get: if isMember() && userId == request.auth.uid;
        allow list: if isOwner(resource.data);
        allow create, update: if isOwner(request.resource.data) && isValid(request.resource.data);
      }

      // Preferences are in every plan and stay writable while read-only.
      match /preferences/{userId} {
        function isValid(data) {
          return data.keys().hasOnly(['id', 'tenantId', 'ownerId', 'createdAt', 'updatedAt', 'language', 'theme'])
            && data.id == userId
            && data.ownerId == userId
            && data.tenantId == tenantId
            && data.createdAt is timestamp
            && data.updatedAt is timestamp
            && data.language in ['system', 'de', 'en']
            && data.theme in ['system', 'light', 'dark'];
        }

        allow get: if isMember() && userId == request.auth.uid;
        allow list: if isOwner(resource.data);
        allow create, update: if isOwner(request.resource.data) && isValid(request.resource.data);
      }
    }

    match /{document=**} {
      allow read, write: if false;
    }
  }
}
