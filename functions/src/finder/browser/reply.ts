import { getElement } from './dom';

const FAST_POLL_INTERVAL_MS = 3000;
const SLOW_POLL_INTERVAL_MS = 10_000;
const FAST_POLL_DURATION_MS = 60_000;
const POLL_DURATION_MS = 600_000;

const refreshLink = getElement<HTMLAnchorElement>('#refresh');
const startTimeMs = Date.now();

function showReply(replyText: string): void {
  const textElement = getElement('#replyText');
  if (textElement.textContent === replyText) return;
  textElement.textContent = replyText;
  getElement('#reply').hidden = false;
  getElement('#reply').scrollIntoView({ block: 'nearest' });
}

/** After any failure, the refresh link leads to the page that explains it. */
async function fetchReply(): Promise<void> {
  try {
    const response = await fetch(refreshLink.href, { headers: { Accept: 'application/json' } });
    const { replyText } = (await response.json()) as { replyText: string | null };
    if (replyText !== null) showReply(replyText);
    refreshLink.hidden = Date.now() - startTimeMs < POLL_DURATION_MS;
  } catch {
    refreshLink.hidden = false;
  }
}

/** Continues after a reply, because the owner can change it. */
function schedulePoll(): void {
  const elapsedMs = Date.now() - startTimeMs;
  if (elapsedMs >= POLL_DURATION_MS) {
    refreshLink.hidden = false;
    return;
  }
  setTimeout(
    () => {
      if (!document.hidden) void fetchReply();
      schedulePoll();
    },
    elapsedMs < FAST_POLL_DURATION_MS ? FAST_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS,
  );
}

// A reload then repeats a GET of the reply link instead of the POST.
history.replaceState(null, '', refreshLink.href);
refreshLink.hidden = true;
document.addEventListener('visibilitychange', () => {
  if (!document.hidden) void fetchReply();
});
schedulePoll();
