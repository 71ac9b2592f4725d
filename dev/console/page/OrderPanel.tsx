import { formatTagCode } from '@dastak/domain/tags/tagCode';
import type { ReactElement } from 'react';
import { requestConsole } from '../consoleClient';
import type { ConsoleOrder } from '../routers/createOrderRouter';
import { ConsolePanel } from './ConsolePanel';
import { usePolling } from './usePolling';

export function OrderPanel(): ReactElement {
  const orders = usePolling<ConsoleOrder[]>('orders') ?? [];
  return (
    <ConsolePanel
      title="Be the operator"
      hint="Order something under More, Shop, then move the order along."
    >
      <ul>
        {orders.length === 0 && <li className="hint">No orders yet.</li>}
        {orders.map(({ id, orderNumber, total, status, nextStep, tagCodes }) => (
          <li key={id}>
            <div className="row">
              <span>
                <code>{orderNumber}</code> {total}
              </span>
              <span className="chip">{status}</span>
              {nextStep && (
                <button onClick={() => void requestConsole('POST', `orders/${id}/advance`)}>
                  {nextStep}
                </button>
              )}
            </div>
            {tagCodes.length > 0 && (
              <p className="hint">Stickers: {tagCodes.map(formatTagCode).join(', ')}</p>
            )}
          </li>
        ))}
      </ul>
    </ConsolePanel>
  );
}
