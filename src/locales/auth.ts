import { defineTexts } from './defineTexts';

export const authTexts = defineTexts({
  en: {
    headline: 'Be reachable.\nKeep your number.',
    tagline: 'One tag on your car, bag, pet or door lets anyone message or call you.',
    phoneLabel: 'Mobile number',
    phoneHint: 'We will text you a 6-\u2060digit code.',
    promise: 'No ads. We never sell your data or show your number.',
    privacyLink: 'How we keep your data',
    sendCode: 'Send code',
    codeTitle: 'Enter your code',
    codeSentTo: 'We sent an SMS to',
    signIn: 'Sign in',
    offlineHint: 'Signing in needs the internet.',
  },
  hi: {
    headline: 'लोग आप तक पहुँचें,\nनंबर छिपा रहे।',
    tagline: 'गाड़ी, बैग, पालतू या दरवाज़े पर टैग लगाएँ। कोई भी आपको संदेश या कॉल कर सकेगा।',
    phoneLabel: 'मोबाइल नंबर',
    phoneHint: 'हम SMS से 6 अंकों का कोड भेजेंगे।',
    promise: 'कोई विज्ञापन नहीं। हम न आपका डेटा बेचते हैं, न नंबर दिखाते हैं।',
    privacyLink: 'हम आपका डेटा कैसे रखते हैं',
    sendCode: 'कोड भेजें',
    codeTitle: 'कोड डालें',
    codeSentTo: 'हमने इस नंबर पर SMS भेजा है',
    signIn: 'साइन इन करें',
    offlineHint: 'साइन इन करने के लिए इंटरनेट चाहिए।',
  },
});
