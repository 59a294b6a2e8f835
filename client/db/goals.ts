import type { Goal } from '@retail-loss/domain/schemas/goal';
import { eq } from 'drizzle-orm';
import type { Db } from './localDb';
import { goals } from './schema';

export function listGoals(db: Db): Promise<Goal[]> {
  return db.select().from(goals).where(eq(goals.deleted, false));
}
