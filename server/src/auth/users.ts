import { hash, verify } from '@node-rs/argon2';
import { toIso } from '@retail-loss/domain/durations';
import { Refusal } from '@retail-loss/domain/errors';
import type { User } from '@retail-loss/domain/schemas/account';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Queries } from '../db/database';
import { users, type UserRow } from './table';

interface Credentials {
  email: string;
  password: string;
}

export function toUser({ id, email, name, emailVerifiedAt, passwordHash }: UserRow): User {
  return { id, email, name, emailVerifiedAt, hasPassword: passwordHash !== null };
}

export async function loadUser(db: Queries, id: string): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, id));
  if (!user) throw new Refusal('unauthorized');
  return user;
}

export async function createUser(
  db: Queries,
  { email, password }: Credentials,
  now: number,
): Promise<UserRow> {
  const [user] = await db
    .insert(users)
    .values({ id: randomUUID(), email, passwordHash: await hash(password), createdAt: toIso(now) })
    .onConflictDoNothing()
    .returning();
  if (!user) throw new Refusal('email_taken');
  return user;
}

export async function userWithPassword(
  db: Queries,
  { email, password }: Credentials,
): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  // An unknown address costs one hash too, so that the reply's timing does not give it away.
  if (!user?.passwordHash) await hash(password);
  else if (await verify(user.passwordHash, password)) return user;
  throw new Refusal('wrong_credentials');
}
