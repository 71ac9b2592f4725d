import { getElement } from './dom';

const COPIED_LABEL_DURATION_MS = 3000;

const activeSection = getElement('#active');
const numberElement = getElement('#number');
const countdown = getElement('#countdown');
const copyButton = getElement('#copy');
const copyLabel = getElement('#copyLabel');
const copyText = copyLabel.textContent;
// The server sends a duration, not a time, because the phone's clock may be wrong.
const deadlineMs = Date.now() + Number(countdown.dataset.remainingMs);

function updateCountdown(): void {
  const remainingSec = Math.ceil((deadlineMs - Date.now()) / 1000);
  if (remainingSec <= 0) {
    activeSection.hidden = true;
    getElement('#expired').hidden = false;
    return;
  }
  const time = `${Math.floor(remainingSec / 60)}:${String(remainingSec % 60).padStart(2, '0')}`;
  countdown.textContent = (countdown.dataset.template ?? '').replace('{time}', time);
  setTimeout(updateCountdown, 1000);
}

/** Android WebViews often deny the Clipboard API. If both ways fail, the number stays selected. */
async function copyNumber(): Promise<void> {
  try {
    await navigator.clipboard.writeText(numberElement.innerText);
  } catch {
    getSelection()?.selectAllChildren(numberElement);
    if (!document.execCommand('copy')) return;
  }
  copyLabel.textContent = copyLabel.dataset.copied ?? '';
  setTimeout(() => (copyLabel.textContent = copyText), COPIED_LABEL_DURATION_MS);
}

// A reload then shows this number again instead of repeating the POST.
history.replaceState(null, '', activeSection.dataset.url);
copyButton.hidden = false;
copyButton.onclick = () => void copyNumber();
updateCountdown();
