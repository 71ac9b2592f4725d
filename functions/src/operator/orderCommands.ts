import { isCancellable, ORDER_STATUSES, type OrderStatus } from '@dastak/domain/shop/order';
import { Option, type Command } from 'commander';
import { deliverOrder, shipOrder } from '../orders/fulfilment';
import { findOrder, listOrders, listOrdersWithRefundDue } from '../orders/orderQueries';
import {
  buildCancellation,
  updateOrder,
  type OrderContext,
  type StoredOrder,
} from '../orders/orders';
import { confirmPayment, recordRefund, type Transfer } from '../orders/payments';
import { markParcelLost, markParcelReturned } from '../orders/undeliveredParcels';
import {
  createCountParser,
  parseAmountPaise,
  parseOrderNumber,
  parseTagCodes,
  parseTrackingNumber,
  parseTransactionReference,
} from './argumentParsers';
import { formatOrderDetails, formatOrderLine } from './orderText';
import type { OperatorSession } from './session';

const DEFAULT_LIST_LIMIT = 50;
const MAX_LIST_LIMIT = 10_000;

interface ListOptions {
  status?: OrderStatus;
  refundDue?: boolean;
  limit: number;
}

interface TransferOptions {
  reference: string;
  amount: number;
  allowDifferentAmount?: boolean;
}

function addOrderCommand(orders: Command, name: string, description: string): Command {
  return orders
    .command(name)
    .description(description)
    .argument('<order>', 'the order number', parseOrderNumber);
}

function addTransferOptions(command: Command): Command {
  return command
    .requiredOption(
      '--reference <utr>',
      'the transaction reference in the bank statement',
      parseTransactionReference,
    )
    .requiredOption('--amount <rupees>', 'the amount in the bank statement', parseAmountPaise);
}

function buildTransfer(orderId: string, { reference, amount }: TransferOptions): Transfer {
  return { orderId, transactionReference: reference, amountPaise: amount };
}

function cancelOrder(context: OrderContext, orderId: string): Promise<StoredOrder> {
  return updateOrder(context, orderId, (order) => {
    if (!isCancellable(order)) {
      throw new Error(
        `order=${order.orderNumber} has status=${order.status}; cancellation needs status=placed or paid`,
      );
    }
    return buildCancellation(context, order);
  });
}

export function addOrderCommands(
  orders: Command,
  { getContext, printLine, stderr }: OperatorSession,
): void {
  /** Builds a command's action, which prints the order as `change` leaves it. */
  function createAction<Options>(
    change: (context: OrderContext, orderId: string, options: Options) => Promise<StoredOrder>,
  ): (orderNumber: string, options: Options) => Promise<void> {
    return async (orderNumber, options) => {
      const context = getContext();
      const { id } = await findOrder(context, orderNumber);
      printLine(formatOrderLine(await change(context, id, options)));
    };
  }

  orders
    .command('list')
    .description('list orders, newest first')
    .addOption(new Option('--status <status>', 'only this status').choices(ORDER_STATUSES))
    .addOption(
      new Option('--refund-due', 'only orders with a refund due, by amount').conflicts('status'),
    )
    .option(
      '--limit <count>',
      'the most to list',
      createCountParser(MAX_LIST_LIMIT),
      DEFAULT_LIST_LIMIT,
    )
    .action(async ({ status, refundDue, limit }: ListOptions) => {
      const listedOrders = refundDue
        ? await listOrdersWithRefundDue(getContext(), limit)
        : await listOrders(getContext(), { status, maxCount: limit });
      for (const order of listedOrders) printLine(formatOrderLine(order));
      if (listedOrders.length === 0) stderr.write('No orders\n');
      if (listedOrders.length === limit)
        stderr.write(`Stopped at --limit ${limit}; more may exist\n`);
    });

  addOrderCommand(orders, 'show', 'print the items and the address').action(
    async (orderNumber: string) =>
      printLine(formatOrderDetails(await findOrder(getContext(), orderNumber))),
  );

  addTransferOptions(addOrderCommand(orders, 'confirm-payment', 'record money received'))
    .option('--allow-different-amount', 'record an amount other than the total, as a refund due')
    .action(
      createAction((context, orderId, options: TransferOptions) =>
        confirmPayment(context, buildTransfer(orderId, options), {
          allowsDifferentAmount: options.allowDifferentAmount,
        }),
      ),
    );

  addOrderCommand(orders, 'ship', "mark an order shipped and reserve the parcel's stickers")
    .requiredOption('--tracking <number>', "the courier's tracking number", parseTrackingNumber)
    .requiredOption('--codes <codes...>', 'the code or scan URL of every sticker in the parcel')
    .action(
      createAction((context, orderId, { tracking, codes }: { tracking: string; codes: string[] }) =>
        shipOrder(context, {
          orderId,
          trackingNo: tracking,
          tagCodes: parseTagCodes(codes.join(' ')),
        }),
      ),
    );

  addOrderCommand(orders, 'deliver', 'mark a shipped order delivered').action(
    createAction(deliverOrder),
  );

  addOrderCommand(
    orders,
    'mark-returned',
    'cancel a shipped order and restock its stickers',
  ).action(createAction(markParcelReturned));

  addOrderCommand(orders, 'mark-lost', 'cancel a shipped order and disable its stickers').action(
    createAction(markParcelLost),
  );

  addOrderCommand(orders, 'cancel', 'cancel an order that is not shipped').action(
    createAction(cancelOrder),
  );

  addTransferOptions(
    addOrderCommand(orders, 'refund', 'record money returned to the buyer'),
  ).action(
    createAction((context, orderId, options: TransferOptions) =>
      recordRefund(context, buildTransfer(orderId, options)),
    ),
  );
}
