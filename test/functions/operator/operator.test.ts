import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { formatOrderNumber } from '@dastak/domain/shop/order';
import { buildScanUrl } from '@dastak/domain/tags/tagCode';
import demoProducts from '../../../dev/demo/products.json';
import {
  generateTransactionReference,
  payOrder,
  seedProducts,
  seedWarehouseStickers,
} from '../../../dev/demo/seedShopDemo';
import { runOperator } from '../../../functions/src/operator/runOperator';
import { getProductCollection } from '../../../functions/src/orders/orders';
import { listWarehouseCodes } from '../../../functions/src/orders/stickerBatches';
import { getStockCollection } from '../../../functions/src/orders/stock';
import { createTestServer } from '../../support/createTestServer';
import { decodeQrCodes } from '../../support/decodeQrCodes';
import { createShopFixtures } from '../../support/shopFixtures';

const BASE_URL = 'https://tags.example';
const runProgram = promisify(execFile);
const server = createTestServer();
const { dependencies } = server;
const { seedOrderWithStatus, readOrder } = createShopFixtures(server);
const directory = mkdtempSync(join(tmpdir(), 'dastak-operator-'));

afterAll(() => rmSync(directory, { recursive: true }));

async function runCommand(...commandArguments: string[]) {
  const output = { stdout: '', stderr: '' };
  const exitCode = await runOperator(['--project', server.projectId, ...commandArguments], {
    stdout: { write: (text) => (output.stdout += text) },
    stderr: { write: (text) => (output.stderr += text) },
    openProject: (projectId) => ({ context: dependencies, description: projectId }),
  });
  return { exitCode, ...output };
}

async function createBatch(count: number, fileName: string, ...options: string[]) {
  const path = join(directory, fileName);
  const result = await runCommand(
    'batch',
    'create',
    String(count),
    '--output',
    path,
    '--base-url',
    BASE_URL,
    ...options,
  );
  return { ...result, path, batchId: /Batch: (\w+)/.exec(result.stdout)?.[1] ?? '' };
}

async function decodePdfPage(path: string, pageNumber: number) {
  await runProgram('pdftoppm', [
    '-png',
    '-r',
    '150',
    '-f',
    String(pageNumber),
    '-singlefile',
    path,
    path,
  ]);
  return decodeQrCodes(await readFile(`${path}.png`));
}

async function countStock() {
  return (await getStockCollection(dependencies).count().get()).data().count;
}

async function loadProducts(products: unknown[]) {
  const path = join(directory, 'products.json');
  await writeFile(path, JSON.stringify(products));
  return runCommand('products', 'load', path);
}

async function readProduct(productId: string) {
  return (await getProductCollection(dependencies).doc(productId).get()).data();
}

test('--help lists the command groups', async () => {
  expect(await runCommand('--help')).toMatchObject({
    exitCode: 0,
    stdout: expect.stringMatching(/products.*batch.*orders/s),
  });
});

test('the real process names its project and exits non-zero on an error', async () => {
  // `createTestServer` has pointed this process's environment at the emulator.
  const commandArguments = [
    'functions/src/operator/main.ts',
    '--project',
    server.projectId,
    'orders',
    'show',
    '000000000000',
  ];
  await expect(
    runProgram('node_modules/.bin/tsx', commandArguments, { env: process.env }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(
      `Project: ${server.projectId} (emulator at 127.0.0.1:8080)\nerror: order=000000000000 does not exist\n`,
    ),
  });
});

describe('products load', () => {
  afterEach(() => seedProducts(dependencies));

  test('takes a product that the file omits off sale', async () => {
    const { stdout } = await loadProducts(demoProducts.slice(1));
    expect(stdout).toContain('car-sticker: not in the file, taken off sale');
    expect((await readProduct('car-sticker'))?.active).toBe(false);
  });

  test('changes no product when one is invalid', async () => {
    const result = await loadProducts([
      { ...demoProducts[0], pricePaise: 5000 },
      { id: 'incomplete' },
    ]);
    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('[1].pricePaise'),
    });
    expect((await readProduct('car-sticker'))?.pricePaise).toBe(19900);
  });
});

describe('batch', () => {
  test('create writes a PDF in which every sticker scans as its own URL', async () => {
    const { batchId, path } = await createBatch(10, 'scan.pdf');
    const expectedUrls = (await listWarehouseCodes(dependencies, batchId)).map((tagCode) =>
      buildScanUrl(BASE_URL, tagCode),
    );
    const urls = [...(await decodePdfPage(path, 1)), ...(await decodePdfPage(path, 2))];
    expect(expectedUrls).toHaveLength(10);
    expect(urls.toSorted()).toEqual(expectedUrls);
  });

  test('create shows its progress', async () => {
    const { stderr } = await createBatch(10, 'progress.pdf');
    expect(stderr).toContain('Storing codes: 10/10 (100%)\nDrawing stickers: 9/10 (90%)\n');
  });

  test('create stores nothing when the output file exists', async () => {
    await writeFile(join(directory, 'existing.pdf'), 'earlier batch');
    const stockCount = await countStock();
    const { exitCode, path } = await createBatch(1, 'existing.pdf');
    expect([exitCode, await countStock(), await readFile(path, 'utf8')]).toEqual([
      1,
      stockCount,
      'earlier batch',
    ]);
  });

  test('print writes the same stickers again', async () => {
    const { batchId, path } = await createBatch(1, 'first.pdf');
    const reprintPath = join(directory, 'second.pdf');
    await runCommand('batch', 'print', batchId, '--output', reprintPath, '--base-url', BASE_URL);
    const urls = await decodePdfPage(path, 1);
    expect(urls).toHaveLength(1);
    expect(await decodePdfPage(reprintPath, 1)).toEqual(urls);
  });

  test('print leaves no file for an unknown batch', async () => {
    const path = join(directory, 'unknown.pdf');
    const { stderr } = await runCommand(
      'batch',
      'print',
      'UNKNOWN',
      '--output',
      path,
      '--base-url',
      BASE_URL,
    );
    expect(stderr).toContain('batch=UNKNOWN does not exist');
    expect(existsSync(path)).toBe(false);
  });

  test('release reports how many stickers it released', async () => {
    const { batchId } = await createBatch(2, 'retail.pdf');
    expect((await runCommand('batch', 'release', batchId)).stdout).toBe(
      'Released 2 stickers for retail\n',
    );
  });
});

describe('orders', () => {
  test('list --status shows only orders of that status', async () => {
    const { order: paidOrder } = await seedOrderWithStatus('paid');
    const { order: placedOrder } = await seedOrderWithStatus('placed');
    const { stdout } = await runCommand('orders', 'list', '--status', 'paid');
    expect(stdout).toContain(formatOrderNumber(paidOrder.orderNumber));
    expect(stdout).not.toContain(formatOrderNumber(placedOrder.orderNumber));
  });

  test('list --refund-due shows the amount owed', async () => {
    await payOrder(dependencies, (await seedOrderWithStatus('paid')).order);
    expect((await runCommand('orders', 'list', '--refund-due')).stdout).toContain(
      'refund due ₹248',
    );
  });

  test('show prints what to pack and where to send it', async () => {
    const { order } = await seedOrderWithStatus('paid');
    const { stdout } = await runCommand('orders', 'show', order.orderNumber);
    expect(stdout).toMatch(/1 x Car sticker at ₹199.*Bengaluru 560038/s);
  });

  test('confirm-payment, ship and deliver complete an order', async () => {
    const { order, orderId } = await seedOrderWithStatus('placed');
    const tagCodes = await seedWarehouseStickers(dependencies, 1);
    const reference = generateTransactionReference();
    await runCommand(
      'orders',
      'confirm-payment',
      order.orderNumber,
      '--reference',
      reference,
      '--amount',
      'Rs. 248.00',
    );
    await runCommand(
      'orders',
      'ship',
      order.orderNumber,
      '--tracking',
      'ek 123456789 in',
      '--codes',
      ...tagCodes,
    );
    await runCommand('orders', 'deliver', order.orderNumber);
    expect(await readOrder(orderId)).toMatchObject({
      status: 'delivered',
      trackingNo: 'EK123456789IN',
    });
  });

  test('cancel and refund settle a paid order', async () => {
    const { order, orderId } = await seedOrderWithStatus('paid');
    await runCommand('orders', 'cancel', order.orderNumber);
    await runCommand(
      'orders',
      'refund',
      order.orderNumber,
      '--reference',
      generateTransactionReference(),
      '--amount',
      '248',
    );
    expect(await readOrder(orderId)).toMatchObject({
      status: 'cancelled',
      refundDuePaise: 0,
      refundedPaise: 24800,
    });
  });

  test.each(['mark-returned', 'mark-lost'])('%s prints the refund due', async (commandName) => {
    const { order } = await seedOrderWithStatus('shipped');
    const { stdout } = await runCommand('orders', commandName, order.orderNumber);
    expect(stdout).toMatch(/cancelled .* refund due ₹248/);
  });

  test('an illegal transition names the status and exits non-zero', async () => {
    const { order } = await seedOrderWithStatus('shipped');
    expect(await runCommand('orders', 'cancel', order.orderNumber)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('has status=shipped'),
    });
  });

  test('an ambiguous amount is refused with the expected form', async () => {
    const { order } = await seedOrderWithStatus('placed');
    const reference = generateTransactionReference();
    expect(
      await runCommand(
        'orders',
        'confirm-payment',
        order.orderNumber,
        '--reference',
        reference,
        '--amount',
        '248,00',
      ),
    ).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('Expected rupees') });
  });
});
