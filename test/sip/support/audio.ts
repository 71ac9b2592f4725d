import { readFileSync } from 'node:fs';
import { ANNOUNCEMENT_KEYS, type AnnouncementKey } from '@dastak/domain/calls/webhookProtocol';

/** 20 ms of 8 kHz A-law audio. */
const PACKET_BYTE_COUNT = 160;

/** Each sound that a phone plays is one repeated sample, so a single packet identifies it. */
export const SOUNDS = {
  callerSpeech: Buffer.alloc(PACKET_BYTE_COUNT, 0x11),
  calleeSpeech: Buffer.alloc(PACKET_BYTE_COUNT, 0x22),
  carrierMessage: Buffer.alloc(PACKET_BYTE_COUNT, 0x33),
};

/** The samples of a recording, without the last, incomplete packet. */
export function readAnnouncement(key: AnnouncementKey): Buffer {
  const file = readFileSync(`sip-gateway/announcements/${key}.wav`);
  // The chunk's name and length take 8 bytes.
  return file.subarray(file.indexOf('data') + 8, -PACKET_BYTE_COUNT);
}

/** The names of the sounds in `audio`, and of the announcements that it holds from start to end. */
export function identifyAudio(audio: Buffer): string[] {
  const candidates = [
    ...Object.entries(SOUNDS),
    ...ANNOUNCEMENT_KEYS.map((key) => [key, readAnnouncement(key)] as const),
  ];
  return candidates.filter(([, samples]) => audio.includes(samples)).map(([name]) => name);
}
