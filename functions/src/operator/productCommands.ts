import { readFile } from 'node:fs/promises';
import { formatPaise } from '@dastak/domain/shop/money';
import type { Command } from 'commander';
import { parseProductFile, replaceCatalogue, type Catalogue } from './productFile';
import type { OperatorSession } from './session';

async function readCatalogue(path: string): Promise<Catalogue> {
  try {
    return parseProductFile(await readFile(path));
  } catch (error) {
    throw new Error(`Cannot load file=${path}: ${(error as Error).message}`, { cause: error });
  }
}

export function addProductCommands(
  products: Command,
  { getContext, printLine }: OperatorSession,
): void {
  products
    .command('load')
    .description('replace the catalogue; a product that the file omits is taken off sale')
    .argument('<file>', 'a UTF-8 JSON array of products, described in docs/shop.md')
    .action(async (path: string) => {
      const catalogue = await readCatalogue(path);
      const omittedIds = await replaceCatalogue(getContext(), catalogue);
      for (const [id, { name, pricePaise, active }] of catalogue)
        printLine(
          `${id}: ${name.en}, ${formatPaise(pricePaise)}, ${active ? 'on sale' : 'off sale'}`,
        );
      for (const id of omittedIds) printLine(`${id}: not in the file, taken off sale`);
    });
}
