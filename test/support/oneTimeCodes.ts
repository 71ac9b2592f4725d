import type { SentMessage } from '../../dev/fakes/fakeServices';

/** The last one-time code in `messages`, which are oldest first. */
export function findLatestCode(messages: SentMessage[]) {
  const code = messages.flatMap(({ text }) => /\b\d{6}\b/.exec(text) ?? []).at(-1);
  if (code === undefined) throw new Error(`No one-time code in messageCount=${messages.length}`);
  return code;
}

export function getIncorrectCode(correctCode: string) {
  return correctCode === '000000' ? '000001' : '000000';
}
