import type { PushSender } from '@retail-loss/domain/push';
import { randomUUID } from 'node:crypto';
import { alerts } from '../alerts/table';
import { unnested } from '../db/batches';
import type { WriteScope } from '../db/scope';

/** Stores an alert for each recipient, which their devices collect at the next poll. */
export function localPush({ tx, company, nextSeq }: WriteScope): PushSender {
  return {
    async send(userIds, payload) {
      const rows = userIds.map((recipientId) => ({
        ...payload,
        companyId: company.id,
        id: randomUUID(),
        seq: nextSeq(),
        recipientId,
      }));
      await tx.insert(alerts).select(unnested(alerts, rows)).onConflictDoNothing();
    },
  };
}
