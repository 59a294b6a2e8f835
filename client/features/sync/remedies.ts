import type { ErrorCode } from '@retail-loss/domain/errors';
import type { SyncProblem } from '@/db/outbox';

export type Remedy = 'fix' | 'pay' | 'ask' | 'retake' | 'retry';

const REMEDIES: Partial<Record<ErrorCode, Remedy>> = {
  invalid_input: 'fix',
  occurred_in_future: 'fix',
  unknown_item: 'fix',
  unknown_category: 'fix',
  unknown_reason: 'fix',
  unknown_sector: 'fix',
  subscription_expired: 'pay',
  not_own_loss: 'ask',
  edit_window_closed: 'ask',
  edit_arrived_late: 'ask',
  undo_window_closed: 'ask',
  too_many_photos: 'ask',
  photo_too_large: 'retake',
  photo_unreadable: 'retake',
};

export function remedyFor({ kind, code }: SyncProblem): Remedy {
  const remedy = REMEDIES[code] ?? 'retry';
  const editable = kind === 'newLoss' || kind === 'edit';
  return remedy === 'fix' && !editable ? 'retry' : remedy;
}
