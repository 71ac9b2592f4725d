import { collectTexts } from '@/locales/createI18n';

function flattenTexts(texts: object, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** `count` is excluded: a singular form may spell the number out. */
function listPlaceholders(text: string) {
  return [...text.matchAll(/{{(\w+)/g)]
    .map((match) => match[1])
    .filter((name) => name !== 'count')
    .sort();
}

const englishTexts = new Map(flattenTexts(collectTexts('en')));
const hindiTexts = new Map(flattenTexts(collectTexts('hi')));

test('English and Hindi have the same keys', () => {
  expect([...hindiTexts.keys()].sort()).toEqual([...englishTexts.keys()].sort());
});

test('each Hindi text has the placeholders of its English text', () => {
  const mismatchedKeys = [...englishTexts].filter(
    ([key, text]) =>
      listPlaceholders(text).join() !== listPlaceholders(hindiTexts.get(key)!).join(),
  );
  expect(mismatchedKeys).toEqual([]);
});

test('no Hindi text is empty or left in English, apart from names', () => {
  const untranslatedTexts = [...hindiTexts].filter(([, text]) => {
    const words = text.replace(/{{.*?}}|Dastak|WhatsApp/g, '');
    return text.trim() === '' || (/[a-z]/.test(words) && !/\p{Script=Devanagari}/u.test(words));
  });
  expect(untranslatedTexts).toEqual([]);
});
