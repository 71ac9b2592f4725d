import fc from 'fast-check';
import { parse } from 'node-html-parser';
import { html } from '../../../functions/src/finder/pages/html';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';

const markupText = fc.string({
  unit: fc.constantFrom('<', '>', '&', '"', "'", ' ', 'b', '/', '&amp;', 'क', '😀'),
});

test('any text stays text in an element and in an attribute', () => {
  fc.assert(
    fc.property(markupText, (text) => {
      const element = parse(html`<p title="${text}">${text}</p>`.markup).querySelector('p')!;
      expect([element.text, element.getAttribute('title'), element.children.length]).toEqual([
        text,
        text,
        0,
      ]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('nested templates are not escaped twice', () => {
  expect(html`<p>${[html`<b>${'&'}</b>`]}</p>`.markup).toBe('<p><b>&#38;</b></p>');
});

test('false, null and undefined render nothing, and 0 renders', () => {
  expect(html`${[false, null, undefined, 0]}`.markup).toBe('0');
});
