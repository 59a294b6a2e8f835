import type { Member } from '@retail-loss/domain/schemas/member';
import type { Db } from './localDb';
import { members } from './schema';

/** Everyone who is or was in the company, and those invited. */
export function listMembers(db: Db): Promise<Member[]> {
  return db.select().from(members).orderBy(members.invitedAt);
}
