import type { CallErrorCode } from '@dastak/domain/calls/errorCodes';
import { defineTexts, type ErrorTexts } from './defineTexts';

export const callTexts = defineTexts({
  en: {
    emptyTitle: 'No calls yet',
    emptyBody: 'Calls about your tags show here. The caller never sees your number.',
    contactsHint: 'They get the call when you miss it',
    offlineHint: 'Blocking needs the internet.',
    outcomes: {
      answered: 'Answered',
      rolled_over: 'Rolled over',
      missed: 'Missed',
      blocked: 'Blocked',
    },
    answeredBy: '{{name}} answered for you',
    block: 'Block',
    unblock: 'Unblock',
    blockCaller: 'Block {{caller}}',
    unblockCaller: 'Unblock {{caller}}',
    callerBlocked: '{{caller}} is blocked on all your tags.',
    callerUnblocked: '{{caller}} can call you again.',
    blockedList: 'Blocked',
    blockedTitle: 'Blocked callers',
    blockedIntro:
      'On all your tags, these callers hear that you are busy. We never tell them they are blocked.',
    firstCall: 'First call: {{day}}',
    blockedEmptyTitle: 'Nobody is blocked',
    blockedEmptyBody: 'Tap “Block” beside a call to stop that number on all your tags.',
  },
  hi: {
    emptyTitle: 'अभी कोई कॉल नहीं',
    emptyBody: 'आपके टैग से आई कॉल यहाँ दिखेंगी। कॉल करने वाले को आपका नंबर नहीं दिखता।',
    contactsHint: 'आप न उठाएँ, तो कॉल इन्हें जाएगी',
    offlineHint: 'ब्लॉक करने के लिए इंटरनेट चाहिए।',
    outcomes: {
      answered: 'बात हुई',
      rolled_over: 'आगे भेजी गई',
      missed: 'मिस्ड कॉल',
      blocked: 'ब्लॉक की गई',
    },
    answeredBy: 'आपकी जगह {{name}} ने बात की',
    block: 'ब्लॉक',
    unblock: 'अनब्लॉक',
    blockCaller: '{{caller}} को ब्लॉक करें',
    unblockCaller: '{{caller}} को अनब्लॉक करें',
    callerBlocked: '{{caller}} आपके सभी टैग पर ब्लॉक है।',
    callerUnblocked: '{{caller}} से अब फिर कॉल आ सकती है।',
    blockedList: 'ब्लॉक लिस्ट',
    blockedTitle: 'ब्लॉक लिस्ट',
    blockedIntro:
      'आपके किसी भी टैग पर कॉल करने पर इन्हें सुनाई देगा कि आप व्यस्त हैं। इन्हें ब्लॉक के बारे में नहीं बताया जाता।',
    firstCall: 'पहली कॉल: {{day}}',
    blockedEmptyTitle: 'कोई नंबर ब्लॉक नहीं है',
    blockedEmptyBody: 'किसी नंबर को अपने सभी टैग पर रोकने के लिए उसकी कॉल के आगे “ब्लॉक” दबाएँ।',
  },
});

export const callErrorTexts: ErrorTexts<CallErrorCode> = {
  en: {
    contactLimitReached: 'You can have up to {{maxCount}} contacts. Remove one to add another.',
    contactDuplicate: 'This number is already one of your contacts.',
    contactIsOwner: 'This is your own number. Enter someone else’s.',
  },
  hi: {
    contactLimitReached: 'आप {{maxCount}} संपर्क तक रख सकते हैं। नया जोड़ने के लिए किसी एक को हटाएँ।',
    contactDuplicate: 'यह नंबर पहले से आपके संपर्कों में है।',
    contactIsOwner: 'यह आपका अपना नंबर है। किसी और का नंबर डालें।',
  },
};
