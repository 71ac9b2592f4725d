import { formatDuration, intervalToDuration } from 'date-fns';
import type { ReactElement } from 'react';
import { FAULTS, GATEWAY_NAMES, type Fault, type GatewayName } from '../../fakes/fakeServices';
import { requestConsole } from '../consoleClient';
import { ConsolePanel } from './ConsolePanel';
import { usePolling } from './usePolling';

const CLOCK_STEPS_SEC = { '+1 min': 60, '+11 min': 660, '+1 hour': 3600, '+1 day': 86_400 };

export function ClockPanel(): ReactElement {
  const offsetSec = usePolling<{ offsetSec: number }>('clock')?.offsetSec ?? 0;
  const offsetText = formatDuration(intervalToDuration({ start: 0, end: offsetSec * 1000 }));
  return (
    <ConsolePanel
      title="Clock"
      hint={
        offsetSec === 0
          ? "The server's clock shows the real time."
          : `The server's clock is ahead by ${offsetText}.`
      }
    >
      <div className="row">
        {Object.entries(CLOCK_STEPS_SEC).map(([label, advanceSec]) => (
          <button key={label} onClick={() => void requestConsole('POST', 'clock', { advanceSec })}>
            {label}
          </button>
        ))}
      </div>
    </ConsolePanel>
  );
}

function FaultSelect({ gatewayName }: { gatewayName: GatewayName }): ReactElement {
  const path = `faults/${gatewayName}`;
  const currentFault = usePolling<Fault>(path);
  return (
    <label>
      {gatewayName}
      <select
        key={currentFault}
        defaultValue={currentFault}
        onChange={({ target }) => void requestConsole('PUT', path, { fault: target.value })}
      >
        {FAULTS.map((fault) => (
          <option key={fault}>{fault}</option>
        ))}
      </select>
    </label>
  );
}

export function FaultPanel(): ReactElement {
  return (
    <ConsolePanel title="Faults" hint="Make a gateway fail.">
      <div className="fields">
        {GATEWAY_NAMES.map((gatewayName) => (
          <FaultSelect key={gatewayName} gatewayName={gatewayName} />
        ))}
      </div>
    </ConsolePanel>
  );
}
