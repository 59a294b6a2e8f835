import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Real shops' files are not ours to publish, so their tests are skipped without this folder. */
export const { SAMPLES_DIR } = process.env;

async function readSample(name: string) {
  return parse(await readFile(join(SAMPLES_DIR, name)), { columns: true });
}

/** A convenience store's items, and its losses by item name and local day. */
export async function readConvenienceStore() {
  const costs = await readSample('br-convenience-costs.csv');
  const days = await readSample('br-convenience-losses.csv');
  return {
    items: costs.map((row) => ({
      name: row.Produto,
      sku: row['COD VIP'],
      unit: 'un',
      unitCost: row['Custo Unitário'],
    })),
    losses: days
      .filter((row) => Number(row.Quebra) > 0)
      .map((row) => ({ itemName: row.Produto, day: row.Data, quantity: row.Quebra })),
  };
}
