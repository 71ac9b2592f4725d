import { buildScanUrl, formatTagCode } from '@dastak/domain/tags/tagCode';
import type { ReactElement } from 'react';
import { FUNCTIONS_URL } from '../../addresses';
import type { TagOverview } from '../routers/createTagRouter';
import { ConsolePanel } from './ConsolePanel';
import { usePolling } from './usePolling';

export function TagPanel(): ReactElement {
  const { tags = [], unclaimedCodes = [] } = usePolling<TagOverview>('tags') ?? {};
  const rows = [...tags, ...unclaimedCodes.map((code) => ({ code, label: 'Sticker to link' }))];
  return (
    <ConsolePanel title="Be the finder" hint="Each link is what the tag's QR code opens.">
      <ul>
        {rows.map(({ code, label }) => (
          <li key={code} className="row">
            <span>{label}</span>
            <code>{formatTagCode(code)}</code>
            <a href={buildScanUrl(FUNCTIONS_URL, code)} target="_blank" rel="noreferrer">
              Scan
            </a>
          </li>
        ))}
      </ul>
    </ConsolePanel>
  );
}
