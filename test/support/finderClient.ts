import { parse, type HTMLElement } from 'node-html-parser';
import { generateClientAddress } from './clientAddress';
import { PHONE_USER_AGENT } from './phoneUserAgent';

type Fields = Record<string, string | number>;

export interface FinderPage {
  status: number;
  headers: Headers;
  html: string;
  document: HTMLElement;
  /** The text of the header and the content, without hidden elements. */
  text: string;
}

export interface FinderOptions {
  clientAddress?: string;
  userAgent?: string;
}

function getVisibleText(html: string): string {
  const document = parse(html);
  document.querySelectorAll('[hidden]').forEach((element) => element.remove());
  return document
    .querySelectorAll('header, main')
    .map((element) => element.structuredText)
    .join('\n');
}

function getHiddenFields({ document }: FinderPage): Fields {
  return Object.fromEntries(
    document
      .querySelectorAll('input[type=hidden]')
      .map((input) => [input.getAttribute('name'), input.getAttribute('value') ?? '']),
  );
}

/** One finder's browser without JavaScript, at an address of its own. `baseUrl` is `PUBLIC_BASE_URL`. */
export function createFinderClient(
  baseUrl: string,
  { clientAddress = generateClientAddress(), userAgent = PHONE_USER_AGENT }: FinderOptions = {},
) {
  /** `path` is relative to `baseUrl`, or an `href` from a page. */
  async function requestPage(
    path: string,
    { headers, ...init }: { method?: string; body?: string; headers?: Record<string, string> } = {},
  ): Promise<FinderPage> {
    const url = path.startsWith('/') ? new URL(baseUrl).origin + path : `${baseUrl}/${path}`;
    const response = await fetch(url, {
      ...init,
      headers: { 'user-agent': userAgent, 'x-forwarded-for': clientAddress, ...headers },
    });
    const html = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      html,
      document: parse(html),
      text: getVisibleText(html),
    };
  }

  function postForm(path: string, fields: Fields): Promise<FinderPage> {
    const entries = Object.entries(fields).map(([name, value]) => [name, String(value)]);
    return requestPage(path, {
      method: 'POST',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams(entries).toString(),
    });
  }

  /** Submits the form of `page` with its hidden fields and `fields`. */
  function submitForm(page: FinderPage, fields: Fields = {}): Promise<FinderPage> {
    const action = page.document.querySelector('form[method=post]')?.getAttribute('action');
    if (action === undefined)
      throw new Error(`No form on the page: status=${page.status} text=${page.text}`);
    return postForm(action, { ...getHiddenFields(page), ...fields });
  }

  function followLink(page: FinderPage, selector: string): Promise<FinderPage> {
    const href = page.document.querySelector(selector)?.getAttribute('href');
    if (href === undefined)
      throw new Error(
        `No link matches selector=${selector}: status=${page.status} text=${page.text}`,
      );
    return requestPage(href);
  }

  function openScanPage(tagCode: string, language?: string): Promise<FinderPage> {
    return requestPage(`scanTag/${tagCode}${language === undefined ? '' : `?lang=${language}`}`);
  }

  /** Opens the scan page and submits `message` or `presetKey`, with `lat` and `lng` if given. */
  async function sendMessage(tagCode: string, fields: Fields): Promise<FinderPage> {
    return submitForm(await openScanPage(tagCode), fields);
  }

  /** Loads the confirmation page again, with the owner's reply if there is one. */
  function refreshReply(confirmationPage: FinderPage): Promise<FinderPage> {
    return followLink(confirmationPage, '#refresh');
  }

  function requestCall(tagCode: string, phone: string): Promise<FinderPage> {
    return postForm('requestCall', { code: tagCode, phone });
  }

  /** Returns the number of the `tel:` link, in E.164. Throws on a refusal. */
  async function requestProxyNumber(tagCode: string, phone: string): Promise<string> {
    const page = await requestCall(tagCode, phone);
    const href = page.document.querySelector('a[href^="tel:"]')?.getAttribute('href');
    if (href === undefined)
      throw new Error(`requestCall returned status=${page.status} text=${page.text}`);
    return href.replace('tel:', '');
  }

  return {
    clientAddress,
    requestPage,
    postForm,
    submitForm,
    followLink,
    openScanPage,
    sendMessage,
    refreshReply,
    requestCall,
    requestProxyNumber,
  };
}

export type FinderClient = ReturnType<typeof createFinderClient>;
