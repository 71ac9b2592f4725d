import type { Language } from '@dastak/domain/language';

const ENGLISH_TEXTS = {
  title: 'Privacy at Dastak',
  promises: [
    'We do not sell your data, and we do not use scans, calls or anything else for advertising.',
    'A finder never sees the owner’s name or number, and the owner never sees the finder’s full number.',
  ],
  finderTitle: 'If you scanned a tag',
  finderFacts: [
    'The owner sees that the tag was scanned, when, and any message that you send. You need no account, and these pages set no cookies.',
    'Your location is shared only if you tick the box, and is rounded to about 1 km first.',
    'If you call, the owner sees only the first 2 and last 2 digits of your number. We keep those and a scrambled form, so that they can block a nuisance.',
    'Your internet address is not stored. A scrambled form is kept for a few days, to stop spam.',
  ],
  ownerTitle: 'If you own a tag',
  ownerIntro: 'In the app, open More, then Your data. There you can:',
  ownerRights: [
    'See what we keep, and download a copy.',
    'Clear your scan and call history.',
    'Delete your account. Tags stop working at once, and your data is erased within minutes.',
  ],
  ownerSettings:
    'You can correct your details, and turn WhatsApp, SMS and push alerts off, in the app at any time.',
  recipientsTitle: 'Who receives what',
  inventoryTitle: 'What we store, and for how long',
  whoCanSee: 'Who can see it',
  contactTitle: 'Questions or complaints',
  contactIntro: 'Write to our grievance officer:',
};

export const PRIVACY_PAGE_TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  hi: {
    title: 'Dastak पर आपकी प्राइवेसी',
    promises: [
      'हम आपका डेटा नहीं बेचते, और स्कैन, कॉल या किसी भी चीज़ को विज्ञापन के लिए इस्तेमाल नहीं करते।',
      'स्कैन करने वाले को मालिक का नाम या नंबर कभी नहीं दिखता, और मालिक को उसका पूरा नंबर कभी नहीं दिखता।',
    ],
    finderTitle: 'अगर आपने टैग स्कैन किया है',
    finderFacts: [
      'मालिक को दिखता है कि टैग कब स्कैन हुआ और आपने क्या संदेश भेजा। आपको खाता नहीं चाहिए, और ये पेज कोई कुकी नहीं रखते।',
      'आपकी लोकेशन तभी जाती है जब आप बॉक्स पर टिक करें, वह भी करीब 1 किमी के अंदाज़े से।',
      'कॉल करने पर मालिक को आपके नंबर के सिर्फ़ पहले 2 और आख़िरी 2 अंक दिखते हैं। हम ये अंक और नंबर का गुप्त रूप रखते हैं, ताकि परेशान करने वाले को ब्लॉक किया जा सके।',
      'आपका इंटरनेट पता नहीं रखा जाता। स्पैम रोकने के लिए उसका गुप्त रूप कुछ दिन रहता है।',
    ],
    ownerTitle: 'अगर टैग आपका है',
    ownerIntro: 'ऐप में “अधिक”, फिर “आपका डेटा” खोलें। वहाँ आप:',
    ownerRights: [
      'देख सकते हैं कि हम क्या रखते हैं, और उसकी कॉपी डाउनलोड कर सकते हैं।',
      'स्कैन और कॉल की हिस्ट्री मिटा सकते हैं।',
      'अपना खाता मिटा सकते हैं। टैग तुरंत बंद हो जाते हैं और डेटा कुछ ही मिनटों में मिट जाता है।',
    ],
    ownerSettings:
      'ऐप में आप कभी भी अपनी जानकारी ठीक कर सकते हैं, और WhatsApp, SMS और पुश अलर्ट बंद कर सकते हैं।',
    recipientsTitle: 'किसे क्या मिलता है',
    inventoryTitle: 'हम क्या रखते हैं, और कब तक',
    whoCanSee: 'कौन देख सकता है',
    contactTitle: 'सवाल या शिकायत',
    contactIntro: 'हमारे शिकायत अधिकारी को लिखें:',
  },
};
