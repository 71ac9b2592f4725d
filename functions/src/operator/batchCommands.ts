import { open, rm } from 'node:fs/promises';
import type { Writable } from 'node:stream';
import { PRINT_SIZES, type PrintSize } from '@dastak/domain/stickers/tagArtwork';
import { Option, type Command } from 'commander';
import {
  createStickerBatch,
  listWarehouseCodes,
  MAX_BATCH_SIZE,
  releaseStickerBatch,
} from '../orders/stickerBatches';
import { generateTagCode } from '../tags/tagCodes';
import { createCountParser, parseBaseUrl, parseBatchId } from './argumentParsers';
import { writeBatchPdf } from './batchPdf';
import { createProgressDisplay } from './progress';
import type { OperatorSession } from './session';

interface PrintOptions {
  output: string;
  baseUrl: string;
  size: PrintSize;
}

function addPrintOptions(command: Command): Command {
  return command
    .requiredOption('--output <file>', 'the PDF to write; it must not exist')
    .addOption(
      new Option('--base-url <url>', 'the address in the QR codes, which must open for ever')
        .env('PUBLIC_BASE_URL')
        .argParser(parseBaseUrl)
        .makeOptionMandatory(),
    )
    .addOption(
      new Option('--size <size>', 'the sticker size').choices(PRINT_SIZES).default('luggage'),
    );
}

/** Creates the file before `write` runs, so that a bad path changes nothing. A failure removes it. */
async function writeNewFile(
  path: string,
  write: (output: Writable) => Promise<void>,
): Promise<void> {
  const file = await open(path, 'wx');
  try {
    await write(file.createWriteStream());
  } catch (error) {
    await file.close();
    await rm(path);
    throw error;
  }
}

function printBatch(
  { stderr, printLine }: OperatorSession,
  batchId: string,
  { output, baseUrl, size }: PrintOptions,
  getTagCodes: () => Promise<string[]>,
): Promise<void> {
  return writeNewFile(output, async (stream) => {
    const tagCodes = await getTagCodes();
    const onProgress = createProgressDisplay(stderr, 'Drawing stickers', tagCodes.length);
    await writeBatchPdf(stream, { batchId, tagCodes, publicBaseUrl: baseUrl, size, onProgress });
    printLine(`Wrote ${tagCodes.length} stickers for ${baseUrl} to ${output}`);
  });
}

export function addBatchCommands(batch: Command, session: OperatorSession): void {
  const { getContext, printLine, stderr } = session;

  addPrintOptions(batch.command('create'))
    .description('add new stickers to the warehouse and write their print-ready PDF')
    .argument('<count>', `1 to ${MAX_BATCH_SIZE}`, createCountParser(MAX_BATCH_SIZE))
    .action((count: number, options: PrintOptions) => {
      const context = getContext();
      const day = new Date(context.clock.now()).toISOString().slice(0, 10).replaceAll('-', '');
      const batchId = `${day}${generateTagCode()}`;
      return printBatch(session, batchId, options, () => {
        // Printed first, so that an interrupted batch can be continued with `batch print`.
        printLine(`Batch: ${batchId}`);
        const onProgress = createProgressDisplay(stderr, 'Storing codes', count);
        return createStickerBatch(context, { batchId, count, onProgress });
      });
    });

  addPrintOptions(batch.command('print'))
    .description('write the PDF again, for the stickers that are still in the warehouse')
    .argument('<batch>', 'the batch id', parseBatchId)
    .action((batchId: string, options: PrintOptions) => {
      const context = getContext();
      return printBatch(session, batchId, options, async () => {
        const tagCodes = await listWarehouseCodes(context, batchId);
        if (tagCodes.length === 0) throw new Error(`batch=${batchId} has no warehouse stickers`);
        return tagCodes;
      });
    });

  batch
    .command('release')
    .description("let anybody link the batch's warehouse stickers, for sale in shops")
    .argument('<batch>', 'the batch id', parseBatchId)
    .action(async (batchId: string) => {
      printLine(`Released ${await releaseStickerBatch(getContext(), batchId)} stickers for retail`);
    });
}
