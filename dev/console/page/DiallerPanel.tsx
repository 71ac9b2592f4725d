import { formatMobileNumber } from '@dastak/domain/phoneNumber';
import { useState, type FormEvent, type ReactElement } from 'react';
import { DEMO_FINDER_PHONE } from '../../demo/demoPhones';
import { requestConsole } from '../consoleClient';
import type { RecordedCall } from '../routers/createCallRouter';
import { ConsolePanel } from './ConsolePanel';
import { usePolling } from './usePolling';

const CALLEE_NAMES = [
  'The owner',
  'Emergency contact 1',
  'Emergency contact 2',
  'Emergency contact 3',
];

function CallRow({ call }: { call: RecordedCall }): ReactElement {
  return (
    <li>
      <p className="hint">
        {call.from} dialled {call.to}
      </p>
      {call.dialAttempts.map(({ number, displayedNumber, timeoutSec }, index) => (
        <p key={index}>
          {CALLEE_NAMES[index]} ({number}) rings for up to {timeoutSec} s and sees{' '}
          <code>{displayedNumber}</code>.
        </p>
      ))}
      <span className="chip">
        {call.announcement ? `Announcement: ${call.announcement}` : 'Connected'}
      </span>
    </li>
  );
}

export function DiallerPanel(): ReactElement {
  const calls = usePolling<RecordedCall[]>('calls') ?? [];
  const [errorText, setErrorText] = useState('');

  function dial(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    const { from, to, answeredBy } = Object.fromEntries(new FormData(event.currentTarget));
    requestConsole('POST', 'calls', {
      from,
      to,
      answeredBy: answeredBy === '' ? null : Number(answeredBy),
    }).then(
      () => setErrorText(''),
      (error: unknown) => setErrorText(String(error)),
    );
  }

  return (
    <ConsolePanel
      title="Dialler"
      hint="Tap Call on a scan page, enter the caller's number there, then dial the number that it gives you."
    >
      <form className="fields" onSubmit={dial}>
        <label>
          Caller
          <input name="from" defaultValue={formatMobileNumber(DEMO_FINDER_PHONE)} />
        </label>
        <label>
          Proxy number
          <input name="to" required />
        </label>
        <label>
          Who answers
          <select name="answeredBy">
            {CALLEE_NAMES.map((name, index) => (
              <option key={name} value={index}>
                {name}
              </option>
            ))}
            <option value="">Nobody</option>
          </select>
        </label>
        <button type="submit">Dial</button>
      </form>
      {errorText && <p className="error">{errorText}</p>}
      {calls.length > 0 && (
        <ul>
          {calls.toReversed().map((call, index) => (
            <CallRow key={calls.length - index} call={call} />
          ))}
        </ul>
      )}
    </ConsolePanel>
  );
}
