import { roundCoordinate } from '@dastak/domain/scans/location';
import { MAX_MESSAGE_LENGTH } from '@dastak/domain/scans/scanEvent';
import { countCodePoints, normalizeText } from '@dastak/domain/text';
import { getElement } from './dom';

/** Counted from the tap on a send button. Some in-app browsers never answer a location request. */
const LOCATION_TIMEOUT_MS = 5000;

const form = getElement<HTMLFormElement>('form');
const messageField = getElement<HTMLTextAreaElement>('#message');
const counter = getElement('#counter');
const locationCheckbox = getElement<HTMLInputElement>('[name=shareLocation]');
const sendingStatus = getElement('#sending');

let isLocationPending = false;
/** The send button whose tap is waiting for the location. */
let deferredButton: HTMLElement | undefined;

function getMessageLength(): number {
  return countCodePoints(normalizeText(messageField.value));
}

function updateCounter(): void {
  counter.textContent = `${getMessageLength()}/${MAX_MESSAGE_LENGTH}`;
  counter.className = getMessageLength() > MAX_MESSAGE_LENGTH ? 'error' : '';
}

/** Ends the wait for a location, with `coordinates` or without, and sends a deferred message. */
function finishLocationRequest(coordinates?: GeolocationCoordinates): void {
  const sharedCoordinates = locationCheckbox.checked && coordinates;
  getElement<HTMLInputElement>('[name=lat]').value = sharedCoordinates
    ? `${roundCoordinate(sharedCoordinates.latitude)}`
    : '';
  getElement<HTMLInputElement>('[name=lng]').value = sharedCoordinates
    ? `${roundCoordinate(sharedCoordinates.longitude)}`
    : '';
  getElement('#noLocation').hidden = !locationCheckbox.checked || !!coordinates;
  isLocationPending = false;
  const button = deferredButton;
  deferredButton = undefined;
  button?.click();
}

function updateLocation(): void {
  if (locationCheckbox.checked && navigator.geolocation) {
    isLocationPending = true;
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => finishLocationRequest(coords),
      () => finishLocationRequest(),
    );
  } else {
    finishLocationRequest();
  }
}

/** Buttons stay enabled, so that a stalled request can be repeated; the server stores it once. */
function handleSend(event: Event): void {
  if (getMessageLength() > MAX_MESSAGE_LENGTH) {
    event.preventDefault();
    messageField.focus();
    return;
  }
  sendingStatus.hidden = false;
  if (isLocationPending) {
    event.preventDefault();
    deferredButton = event.currentTarget as HTMLElement;
    setTimeout(() => isLocationPending && finishLocationRequest(), LOCATION_TIMEOUT_MS);
  }
}

getElement('#location').hidden = false;
locationCheckbox.onchange = updateLocation;
messageField.oninput = updateCounter;
form.querySelectorAll('button').forEach((button) => (button.onclick = handleSend));

// Also runs when the back button restores the page with its fields filled in.
window.onpageshow = () => {
  sendingStatus.hidden = true;
  updateCounter();
  updateLocation();
};

// Asks before typed text is discarded.
window.onbeforeunload = () => (sendingStatus.hidden && getMessageLength() > 0) || undefined;
