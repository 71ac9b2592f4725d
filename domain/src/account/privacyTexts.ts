import type { LocalizedText } from '../language';
import type { CollectionName, Reader, Retention } from './inventory';

/** The texts that Your data, the export and the privacy page share. */
export interface Statement {
  title: LocalizedText;
  body: LocalizedText;
}

export const DATA_PROMISE: Statement = {
  title: { en: 'No ads. Never sold.', hi: 'न विज्ञापन, न डेटा की बिक्री।' },
  body: {
    en: 'A scan is a single event. Tags do not track where you or your things go.',
    hi: 'हर स्कैन बस एक बार की बात है। टैग यह नहीं देखते कि आप या आपका सामान कहाँ जाता है।',
  },
};

export const READER_TEXTS: Record<Reader, LocalizedText> = {
  owner: { en: 'You and Dastak, but no other user', hi: 'आप और Dastak, कोई दूसरा यूज़र नहीं' },
  everyOwner: { en: 'Everyone who is signed in', hi: 'साइन इन किए हुए सभी लोग' },
  serverOnly: { en: 'Only Dastak’s servers', hi: 'सिर्फ़ Dastak के सर्वर' },
};

export const RETENTION_TEXTS: Record<Retention, LocalizedText> = {
  account: { en: 'Until you delete your account', hi: 'जब तक आप खाता नहीं मिटाते' },
  ownerControlled: {
    en: 'Until you delete it or your account',
    hi: 'जब तक आप इसे या अपना खाता नहीं मिटाते',
  },
  shortLived: {
    en: 'Erased automatically, normally within 4 days',
    hi: 'अपने आप मिट जाता है, आम तौर पर 4 दिन में',
  },
  pendingWork: {
    en: 'Until the work is done, normally within 2 hours',
    hi: 'काम पूरा होने तक, आम तौर पर 2 घंटे में',
  },
  anonymized: {
    en: 'Stays after your account is deleted, without your details',
    hi: 'खाता मिटने के बाद भी, पर आपकी जानकारी के बिना',
  },
  permanent: {
    en: 'Stays, and holds no name, number or address',
    hi: 'रखा रहता है, इसमें कोई नाम, नंबर या पता नहीं होता',
  },
};

/** `body` states what the collection holds and why. */
export const COLLECTION_TEXTS: Record<CollectionName, Statement> = {
  owners: {
    title: { en: 'Your settings', hi: 'आपकी सेटिंग' },
    body: {
      en: 'Your name if you gave one, your language and how you want to be alerted.',
      hi: 'आपका नाम (अगर आपने दिया है), आपकी भाषा, और आपको अलर्ट कैसे चाहिए।',
    },
  },
  ownerPhones: {
    title: { en: 'Your mobile number', hi: 'आपका मोबाइल नंबर' },
    body: {
      en: 'To send you codes and alerts, and to connect calls. A finder never sees it.',
      hi: 'कोड और अलर्ट भेजने और कॉल जोड़ने के लिए। स्कैन करने वाले को यह कभी नहीं दिखता।',
    },
  },
  phoneIndex: {
    title: { en: 'Sign-in record', hi: 'साइन-इन रिकॉर्ड' },
    body: {
      en: 'A scrambled form of your number, to find your account when you sign in.',
      hi: 'आपके नंबर का गुप्त रूप, ताकि साइन इन पर आपका खाता मिल सके।',
    },
  },
  tags: {
    title: { en: 'Tags', hi: 'टैग' },
    body: {
      en: 'Each tag’s label, category, vehicle number and settings. A finder sees only the label and category.',
      hi: 'हर टैग का नाम, प्रकार, गाड़ी नंबर और सेटिंग। स्कैन करने वाले को सिर्फ़ नाम और प्रकार दिखता है।',
    },
  },
  scanEvents: {
    title: { en: 'Scans and messages', hi: 'स्कैन और संदेश' },
    body: {
      en: 'The time and message of each scan, to alert you. A location is kept only if the finder shared it, and only to about 1 km.',
      hi: 'हर स्कैन का समय और संदेश, ताकि आपको अलर्ट मिले। लोकेशन तभी रखी जाती है जब स्कैन करने वाला खुद भेजे, वह भी करीब 1 किमी के अंदाज़े से।',
    },
  },
  callRecords: {
    title: { en: 'Calls', hi: 'कॉल' },
    body: {
      en: 'The time, length and outcome of each call, for your call log. Calls are never recorded.',
      hi: 'हर कॉल का समय, लंबाई और नतीजा, आपकी कॉल सूची के लिए। कॉल कभी रिकॉर्ड नहीं होती।',
    },
  },
  callers: {
    title: { en: 'Callers', hi: 'कॉल करने वाले' },
    body: {
      en: 'Four digits and a scrambled form of each caller’s number, so that you can block them. The full number is not kept.',
      hi: 'कॉल करने वाले के नंबर के चार अंक और उसका गुप्त रूप, ताकि आप उसे ब्लॉक कर सकें। पूरा नंबर नहीं रखा जाता।',
    },
  },
  emergencyContacts: {
    title: { en: 'Emergency contacts', hi: 'इमरजेंसी संपर्क' },
    body: {
      en: 'The names and numbers that we ring when you miss a call.',
      hi: 'वे नाम और नंबर, जिन पर आपके फ़ोन न उठाने पर कॉल जाती है।',
    },
  },
  vaultDocs: {
    title: { en: 'Documents', hi: 'दस्तावेज़' },
    body: {
      en: 'The type, title and expiry date of each document in your vault.',
      hi: 'आपके हर दस्तावेज़ का प्रकार, नाम और आख़िरी तारीख़।',
    },
  },
  vaultChunks: {
    title: { en: 'Document files', hi: 'दस्तावेज़ों की फ़ाइलें' },
    body: {
      en: 'Stored encrypted. You open a file with a fresh code sent to your number.',
      hi: 'एन्क्रिप्ट करके रखी जाती हैं। फ़ाइल आपके नंबर पर आए नए कोड से ही खुलती है।',
    },
  },
  orders: {
    title: { en: 'Orders', hi: 'ऑर्डर' },
    body: {
      en: 'What you bought and where to deliver it. After you delete your account, the address stays only until the order ends.',
      hi: 'आपने क्या खरीदा और कहाँ पहुँचाना है। खाता मिटाने के बाद पता सिर्फ़ ऑर्डर पूरा होने तक रहता है।',
    },
  },
  payments: {
    title: { en: 'Payments', hi: 'पेमेंट' },
    body: {
      en: 'The amount and bank reference of each payment, for our accounts and for refunds.',
      hi: 'हर पेमेंट की रकम और बैंक रेफ़रेंस, हमारे हिसाब और रिफ़ंड के लिए।',
    },
  },
  tagCodes: {
    title: { en: 'Tag codes', hi: 'टैग के कोड' },
    body: {
      en: 'Which tag a printed code opens. A code is never given to someone else.',
      hi: 'किस छपे हुए कोड से कौन-सा टैग खुलता है। कोई कोड दोबारा किसी और को नहीं मिलता।',
    },
  },
  stickerStock: {
    title: { en: 'Sticker stock', hi: 'स्टिकर का स्टॉक' },
    body: {
      en: 'Which account bought or linked each sticker, so that nobody else can take it.',
      hi: 'कौन-सा स्टिकर किस खाते ने खरीदा या जोड़ा, ताकि कोई और उसे न ले सके।',
    },
  },
  proxySessions: {
    title: { en: 'Temporary call numbers', hi: 'कॉल के अस्थायी नंबर' },
    body: {
      en: 'Which temporary number connects a finder to you, and until when.',
      hi: 'कौन-सा अस्थायी नंबर स्कैन करने वाले को आपसे जोड़ता है, और कब तक।',
    },
  },
  activeCalls: {
    title: { en: 'Calls in progress', hi: 'चल रही कॉल' },
    body: {
      en: 'Whom to ring next while a call is being connected.',
      hi: 'कॉल जुड़ते समय अगली घंटी किसे जानी है।',
    },
  },
  alertDeliveries: {
    title: { en: 'Alert receipts', hi: 'अलर्ट की रसीदें' },
    body: {
      en: 'Whether an alert reached you, so that it is not lost or sent twice.',
      hi: 'अलर्ट आप तक पहुँचा या नहीं, ताकि वह न छूटे, न दो बार आए।',
    },
  },
  vaultUnlocks: {
    title: { en: 'Opened documents', hi: 'खोले गए दस्तावेज़' },
    body: {
      en: 'Which document you opened with a code, so that it locks again after 5 minutes.',
      hi: 'आपने कोड से कौन-सा दस्तावेज़ खोला, ताकि वह 5 मिनट बाद फिर लॉक हो जाए।',
    },
  },
  oneTimeCodes: {
    title: { en: 'One-time codes', hi: 'SMS वाले कोड' },
    body: {
      en: 'A scrambled form of each code that we send, to check it when you enter it.',
      hi: 'भेजे गए हर कोड का गुप्त रूप, ताकि आपके डालने पर उसे जाँच सकें।',
    },
  },
  rateLimits: {
    title: { en: 'Spam counters', hi: 'स्पैम की गिनती' },
    body: {
      en: 'Counts under a scrambled number or internet address, to stop spam and guessing.',
      hi: 'नंबर या इंटरनेट पते के गुप्त रूप पर रखी गिनती, ताकि स्पैम और तुक्के रुकें।',
    },
  },
  vaultFileCleanups: {
    title: { en: 'Unfinished uploads', hi: 'अधूरे अपलोड' },
    body: {
      en: 'Which file is being added or deleted, so that no piece of it is left behind.',
      hi: 'कौन-सी फ़ाइल जुड़ या मिट रही है, ताकि उसका कोई टुकड़ा पीछे न छूटे।',
    },
  },
  accountDeletions: {
    title: { en: 'Deletion requests', hi: 'खाता मिटाने के अनुरोध' },
    body: {
      en: 'That an account is being erased, so that the work finishes even after a failure.',
      hi: 'कि कोई खाता मिटाया जा रहा है, ताकि गड़बड़ होने पर भी काम पूरा हो।',
    },
  },
  products: {
    title: { en: 'Products', hi: 'दुकान का सामान' },
    body: { en: 'What the shop sells, with prices.', hi: 'दुकान में क्या मिलता है, और कितने का।' },
  },
};

/** Every party outside Dastak that receives data. `body` states what it receives. */
export const RECIPIENT_TEXTS = {
  sms: {
    title: { en: 'SMS provider', hi: 'SMS कंपनी' },
    body: {
      en: 'Your number, with a code or a tag’s label, and the notice to a new emergency contact. Never a finder’s message.',
      hi: 'आपका नंबर, साथ में कोड या टैग का नाम, और नए इमरजेंसी संपर्क को जाने वाली सूचना। स्कैन करने वाले का संदेश कभी नहीं।',
    },
  },
  whatsapp: {
    title: { en: 'WhatsApp', hi: 'WhatsApp' },
    body: {
      en: 'Your number and the alert’s text, only if you turn on WhatsApp alerts.',
      hi: 'आपका नंबर और अलर्ट में लिखी बात, सिर्फ़ तब जब आप WhatsApp अलर्ट चालू करें।',
    },
  },
  carrier: {
    title: { en: 'Phone carrier', hi: 'फ़ोन कंपनी' },
    body: {
      en: 'Both numbers of a call, to connect it. The two people see only the temporary number.',
      hi: 'कॉल जोड़ने के लिए दोनों नंबर। दोनों लोगों को सिर्फ़ अस्थायी नंबर दिखता है।',
    },
  },
  courier: {
    title: { en: 'Courier', hi: 'कूरियर' },
    body: {
      en: 'The name, address and phone on an order, to deliver it.',
      hi: 'ऑर्डर पर लिखा नाम, पता और फ़ोन, ताकि पार्सल पहुँच सके।',
    },
  },
  crashReports: {
    title: { en: 'Crash reports', hi: 'क्रैश रिपोर्ट' },
    body: {
      en: 'Google Crashlytics gets the app’s errors, with numbers removed, your phone’s model and when the app starts.',
      hi: 'Google Crashlytics को ऐप की गड़बड़ियाँ (नंबर हटाकर), फ़ोन का मॉडल और ऐप खुलने का समय जाता है।',
    },
  },
  scanner: {
    title: { en: 'Sticker scanner on Android', hi: 'Android पर स्टिकर स्कैनर' },
    body: {
      en: 'It uses Google ML Kit, which sends Google your phone’s model and how the scanner performed. Never the picture or the code.',
      hi: 'यह Google ML Kit से चलता है, जो Google को फ़ोन का मॉडल और स्कैनर के कामकाज के आँकड़े भेजता है। फ़ोटो या कोड कभी नहीं।',
    },
  },
  hosting: {
    title: { en: 'Google Firebase', hi: 'Google Firebase' },
    body: {
      en: 'Runs our servers and stores this data for us. Erased data leaves our backups within 30 days.',
      hi: 'हमारे सर्वर चलाता है और हमारे लिए यह डेटा रखता है। मिटाया गया डेटा 30 दिन में बैकअप से भी हट जाता है।',
    },
  },
} satisfies Record<string, Statement>;

export type RecipientName = keyof typeof RECIPIENT_TEXTS;
export const RECIPIENT_NAMES = Object.keys(RECIPIENT_TEXTS) as RecipientName[];
