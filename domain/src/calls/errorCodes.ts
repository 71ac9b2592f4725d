export type CallErrorCode = 'contactLimitReached' | 'contactDuplicate' | 'contactIsOwner';
