import { BRAND_MARK_PATH } from '@dastak/domain/brandMark';
import { LIGHT_PALETTE } from '@dastak/domain/palette';
import { formatMobileNumber } from '@dastak/domain/phoneNumber';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { DEMO_OWNER_PHONE } from '../../demo/demoPhones';
import { ConsolePanel } from './ConsolePanel';
import { DiallerPanel } from './DiallerPanel';
import { InboxPanel } from './InboxPanel';
import { OrderPanel } from './OrderPanel';
import { ClockPanel, FaultPanel } from './SimulationPanels';
import { TagPanel } from './TagPanel';

function ConsolePage(): ReactElement {
  return (
    <>
      <header>
        <svg width="32" height="32" viewBox="-5 -6 36 36" aria-hidden>
          <rect x="-5" y="-6" width="36" height="36" rx="9" fill={LIGHT_PALETTE.brand} />
          <path d={BRAND_MARK_PATH} fillRule="evenodd" />
        </svg>
        <h1>Dastak dev console</h1>
      </header>
      <main>
        <iframe title="The owner's app" src="/preview" />
        <div className="panels">
          <ConsolePanel
            title="Be the owner"
            hint="The phone runs the real screens against the emulators."
          >
            <p>
              Sign in as <code>{formatMobileNumber(DEMO_OWNER_PHONE)}</code> for demo data, or with
              any other mobile number for an empty account. The code arrives in the inbox.
            </p>
          </ConsolePanel>
          <InboxPanel />
          <TagPanel />
          <DiallerPanel />
          <ClockPanel />
          <OrderPanel />
          <FaultPanel />
        </div>
      </main>
    </>
  );
}

createRoot(document.querySelector('#root') ?? document.body).render(<ConsolePage />);
