import { toIso } from '@retail-loss/domain/durations';
import { momentOf } from '@retail-loss/domain/periods';
import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { losses } from '@/db/schema';
import { countsInTotals, moneySum, quantitySum } from '@/db/totals';
import { addMember } from '../../../../server/test/support/shop';
import { setStage } from '../support/stage';

const { SAMPLES_DIR } = process.env;

async function readSample(name: string) {
  return parse(await readFile(join(SAMPLES_DIR, name)), { columns: true });
}

describe.skipIf(!SAMPLES_DIR)('a real convenience store', () => {
  const stage = setStage();

  test('104 losses recorded offline total R$ 9,573.90 and 2,113 un on a second device', async () => {
    const { shop, switchboard } = stage;
    const phone = await stage.phoneOf(shop.admin);
    const items = new Map();
    for (const row of await readSample('br-convenience-costs.csv')) {
      const { data } = await phone.workspace.api.post('/items', {
        name: row.Produto,
        sku: row['COD VIP'],
        unitCost: row['Custo Unitário'],
        unit: 'un',
        categoryId: shop.category.id,
      });
      items.set(row.Produto, data);
    }
    await phone.workspace.engine.pullSetup();
    expect(items.size).toBe(25);

    switchboard.set('offline');
    for (const row of await readSample('br-convenience-losses.csv')) {
      if (!(Number(row.Quebra) > 0)) continue;
      const occurredAt = toIso(momentOf(row.Data, '12:00', shop.company.timeZone));
      await phone.record(
        { ...shop, item: items.get(row.Produto) },
        { quantity: row.Quebra, occurredAt },
      );
    }
    await phone.trySync();
    await phone.restart();
    expect(await phone.summary()).toMatchObject({ pending: 104 });

    switchboard.clear();
    await phone.sync();
    const second = await stage.phoneOf(await addMember(shop, 'manager'));
    const totals = await second.read((db) =>
      db
        .select({ unit: losses.unit, value: moneySum(), quantity: quantitySum() })
        .from(losses)
        .where(countsInTotals)
        .groupBy(losses.unit),
    );
    expect(totals).toEqual([{ unit: 'un', value: '9573.90', quantity: '2113.000' }]);
  });
});
