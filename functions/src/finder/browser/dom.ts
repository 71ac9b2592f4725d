/** The page's template guarantees that the element exists. */
export function getElement<Element extends HTMLElement>(selector: string): Element {
  return document.querySelector(selector) as Element;
}
