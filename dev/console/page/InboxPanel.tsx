import type { ReactElement } from 'react';
import type { SentMessage } from '../../fakes/fakeServices';
import { ConsolePanel } from './ConsolePanel';
import { usePolling } from './usePolling';

const CHANNEL_NAMES = { sms: 'SMS', whatsapp: 'WhatsApp', push: 'Push' };

export function InboxPanel(): ReactElement {
  const messages = usePolling<SentMessage[]>('messages') ?? [];
  return (
    <ConsolePanel
      title="Inbox"
      hint="Every SMS, WhatsApp and push message, newest first. One-time codes arrive here."
    >
      <ul>
        {messages.length === 0 && <li className="hint">Nothing has been sent yet.</li>}
        {messages.toReversed().map(({ channel, to, text, sentAt }, index) => (
          <li key={messages.length - index}>
            <p className="row hint">
              <span className="chip">{CHANNEL_NAMES[channel]}</span>
              {to} · {new Date(sentAt).toLocaleTimeString()}
            </p>
            {text}
          </li>
        ))}
      </ul>
    </ConsolePanel>
  );
}
