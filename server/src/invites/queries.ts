import { DAY, toIso } from '@retail-loss/domain/durations';
import { Refusal } from '@retail-loss/domain/errors';
import type { Account } from '@retail-loss/domain/schemas/account';
import type { Invite, NewInvite } from '@retail-loss/domain/schemas/member';
import { and, eq, gt } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { hashSecret, newSecret } from '../auth/secrets';
import type { UserRow } from '../auth/table';
import { companies } from '../companies/table';
import type { Queries } from '../db/database';
import { inCompany, writeAsOwner, type WriteScope } from '../db/scope';
import { loadMember, NO_INVITE, updateMember } from '../members/queries';
import { members, type MemberRow } from '../members/table';

const INVITE_LIFE = 14 * DAY;

function isOpen({ status, inviteExpiresAt }: MemberRow, now: number): boolean {
  return status === 'invited' && inviteExpiresAt !== null && Date.parse(inviteExpiresAt) > now;
}

/** A removed member or a lapsed invite is invited again under the same id. */
export async function createInvite(
  scope: WriteScope,
  { email, role }: NewInvite,
  origin: string,
): Promise<Invite> {
  const { tx, company, now } = scope;
  const [earlier] = await tx
    .select()
    .from(members)
    .where(inCompany(scope, members, eq(members.email, email)));
  if (earlier && (earlier.status === 'active' || isOpen(earlier, now))) {
    throw new Refusal('already_member');
  }

  const id = earlier?.id ?? randomUUID();
  const token = newSecret();
  const expiresAt = toIso(now + INVITE_LIFE);
  const invite = {
    seq: scope.nextSeq(),
    role,
    status: 'invited',
    invitedAt: toIso(now),
    inviteTokenHash: hashSecret(token),
    inviteExpiresAt: expiresAt,
  } as const;
  await tx
    .insert(members)
    .values({ companyId: company.id, id, email, ...invite })
    .onConflictDoUpdate({ target: [members.companyId, members.id], set: invite });
  return { id, email, role, token, expiresAt, link: `${origin}/invite?id=${id}&token=${token}` };
}

/** Signing up with an address proves nothing, so an unverified one learns only that it is invited. */
export async function invitesFor(
  db: Queries,
  user: UserRow,
  now: number,
): Promise<Account['invites']> {
  const invites = await db
    .select({ id: members.id, companyName: companies.name, role: members.role })
    .from(members)
    .innerJoin(companies, eq(companies.id, members.companyId))
    .where(
      and(
        eq(members.email, user.email),
        eq(members.status, 'invited'),
        gt(members.inviteExpiresAt, toIso(now)),
      ),
    )
    .orderBy(members.invitedAt);
  return user.emailVerifiedAt
    ? invites
    : invites.map(({ id }) => ({ id, companyName: null, role: null }));
}

export interface Claim {
  id: string;
  token: string | undefined;
  user: UserRow;
  now: number;
}

/** Runs `work` on an open invite to the user's address, once they have proven it is theirs. */
export async function withProvenInvite<Result>(
  tx: Queries,
  { id, token, user, now }: Claim,
  work: (scope: WriteScope, invite: MemberRow) => Promise<Result> | Result,
): Promise<Result> {
  const [addressed] = await tx
    .select({ companyId: members.companyId })
    .from(members)
    .where(and(eq(members.email, user.email), eq(members.id, id)));
  if (!addressed) {
    throw new Refusal('invite_invalid', { message: 'There is no such invite for your email.' });
  }
  return writeAsOwner(tx, { ...addressed, now }, async (scope) => {
    const invite = await loadMember(scope, id);
    if (!isOpen(invite, now)) throw new Refusal('invite_invalid');
    if (!user.emailVerifiedAt) {
      if (!token) throw new Refusal('proof_required');
      if (hashSecret(token) !== invite.inviteTokenHash) throw new Refusal('invite_invalid');
    }
    return work(scope, invite);
  });
}

export function acceptInvite(tx: Queries, claim: Claim): Promise<MemberRow> {
  const { id: userId, name } = claim.user;
  return withProvenInvite(tx, claim, (scope, invite) =>
    updateMember(scope, invite, { userId, name, status: 'active', ...NO_INVITE }),
  );
}
