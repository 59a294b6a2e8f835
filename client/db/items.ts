import type { Item } from '@retail-loss/domain/schemas/item';
import { isAmong } from './bulk';
import type { Db } from './localDb';
import { items } from './schema';

export function getItems(db: Db, ids: readonly string[]): Promise<Item[]> {
  return db.select().from(items).where(isAmong(items.id, ids));
}

export async function getItem(db: Db, id: string): Promise<Item | null> {
  const [item] = await getItems(db, [id]);
  return item ?? null;
}
