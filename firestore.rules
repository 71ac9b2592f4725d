rules_version = '2';

// Closed by default: a path without a rule is readable and writable by the functions only.
// A client never creates or deletes a document.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedInAs(ownerId) {
      return request.auth != null && request.auth.uid == ownerId;
    }

    // An ID token outlives a deleted account by up to an hour; the owner document does not.
    function hasAccount() {
      return request.auth != null && exists(/databases/$(database)/documents/owners/$(request.auth.uid));
    }

    function isOwner(ownerId) {
      return isSignedInAs(ownerId) && hasAccount();
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    // One trimmed line of 1 to 40 code points. A pattern counts code points, unlike size().
    function isShortLine(value) {
      return value is string && value.matches('[^\\x00-\\x1f]{1,40}') && value == value.trim();
    }

    function isValidOwner(owner) {
      return (owner.displayName == null || isShortLine(owner.displayName))
        && owner.language in ['en', 'hi']
        && (owner.pushToken == null || (owner.pushToken is string && owner.pushToken.size() <= 4096))
        && owner.pushEnabled is bool
        && owner.whatsappOptIn is bool
        && owner.smsEnabled is bool;
    }

    function isValidTag(tag) {
      return isShortLine(tag.label)
        && tag.category in ['car', 'luggage', 'pet', 'keys', 'home', 'other']
        && (tag.vehicleNumber == null || (tag.category == 'car' && tag.vehicleNumber.matches('[A-Z0-9]{4,12}')))
        && tag.status in ['active', 'suspended']
        && tag.allowMessage is bool
        && tag.allowCall is bool;
    }

    function isValidScanEvent(event) {
      return event.read is bool && event.replyKey in [null, 'onMyWay', 'fiveMinutes', 'callMe', 'thankYou'];
    }

    function isValidContact(contact) {
      return isShortLine(contact.name) && contact.priority is int && contact.priority in [1, 2, 3];
    }

    function isValidVaultDocument(document) {
      return document.type in ['registration', 'insurance', 'puc', 'other']
        && isShortLine(document.title)
        && (document.expiresOn == null || document.expiresOn.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])'));
    }

    match /owners/{ownerId} {
      allow get: if isSignedInAs(ownerId);
      allow update: if isSignedInAs(ownerId)
        && changesOnly(['displayName', 'language', 'pushToken', 'pushEnabled', 'whatsappOptIn', 'smsEnabled'])
        && isValidOwner(request.resource.data);

      match /tags/{tagId} {
        allow read: if isOwner(ownerId);
        allow update: if isOwner(ownerId)
          && changesOnly(['label', 'category', 'vehicleNumber', 'status', 'allowMessage', 'allowCall'])
          && isValidTag(request.resource.data);
      }

      match /scanEvents/{eventId} {
        allow read: if isOwner(ownerId);
        allow update: if isOwner(ownerId)
          && changesOnly(['read', 'replyKey'])
          && isValidScanEvent(request.resource.data);
      }

      match /callers/{callerId} {
        allow read: if isOwner(ownerId);
        allow update: if isOwner(ownerId)
          && changesOnly(['blocked'])
          && request.resource.data.blocked is bool;
      }

      match /callRecords/{recordId} {
        allow read: if isOwner(ownerId);
      }

      match /emergencyContacts/{contactId} {
        allow read: if isOwner(ownerId);
        allow update: if isOwner(ownerId)
          && changesOnly(['name', 'priority'])
          && isValidContact(request.resource.data);
      }

      match /vaultDocs/{docId} {
        allow read: if isOwner(ownerId);
        allow update: if isOwner(ownerId)
          && changesOnly(['type', 'title', 'expiresOn'])
          && isValidVaultDocument(request.resource.data);
      }
    }

    match /orders/{orderId} {
      allow read: if isOwner(resource.data.ownerId);
    }

    match /products/{productId} {
      allow read: if hasAccount();
    }
  }
}
