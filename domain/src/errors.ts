/** Every refusal that the API gives, as its HTTP status and English message. */
export const ERRORS = {
  invalid_input: [400, 'The request is not valid.'],
  invalid_cursor: [400, 'The cursor is not one that this server gave.'],
  company_required: [400, 'Name the company in the X-Company-Id header.'],
  unauthorized: [401, 'Sign in again.'],
  wrong_credentials: [401, 'The email or password is wrong.'],
  wrong_code: [401, 'The code is wrong or has expired.'],
  refresh_refused: [401, 'You were signed out. Sign in again.'],
  subscription_expired: [403, 'The subscription has expired, so the company is read-only.'],
  forbidden: [403, 'Your role does not allow this.'],
  no_company: [403, 'You do not belong to this company.'],
  membership_removed: [403, 'You were removed from this company.'],
  wrong_password: [403, 'The current password is wrong.'],
  proof_required: [403, 'Open the invite link, or confirm your email with a code.'],
  not_own_loss: [403, 'Only a manager can change a loss that someone else recorded.'],
  edit_window_closed: [403, 'After 24 hours only a manager can change a loss.'],
  edit_arrived_late: [403, 'This change arrived over 7 days late. Ask a manager to make it.'],
  undo_window_closed: [403, 'After a minute only a manager can delete a loss.'],
  not_found: [404, 'This was not found.'],
  invite_invalid: [404, 'This invite was used, withdrawn or has expired.'],
  email_taken: [409, 'This email already has an account. Sign in instead.'],
  already_member: [409, 'This email already belongs to the company or is invited.'],
  last_admin: [409, 'A company needs an administrator. Make someone else one first.'],
  duplicate_name: [409, 'This name is already in the list.'],
  duplicate_sku: [409, 'Another item has this SKU.'],
  duplicate_barcode: [409, 'Another item has this barcode.'],
  duplicate_goal: [409, 'This category already has a goal.'],
  stale_edit: [409, 'Someone else changed this first.'],
  last_entry: [409, 'Keep at least one active entry in this list.'],
  merge_cycle: [409, 'An entry cannot be merged into itself or into one merged into it.'],
  billing_conflict: [409, 'The subscription is not in a state that allows this.'],
  epoch_changed: [409, 'The server was restored from a backup. Pull again from the start.'],
  too_many_photos: [409, 'A loss has at most 3 photos.'],
  list_full: [409, 'A list has at most 5,000 entries.'],
  too_large: [413, 'The request is too large.'],
  batch_too_large: [413, 'A batch has at most 500 losses.'],
  photo_too_large: [413, 'A photo has at most 8 MB and 40 megapixels.'],
  import_too_large: [413, 'An import has at most 200,000 rows and 50 MB (200 MB unpacked).'],
  import_stray_cells: [
    413,
    'A sheet has cells far from its table. Delete them, or copy the table to a new file.',
  ],
  unsupported_type: [415, 'This content type is not accepted here.'],
  photo_unreadable: [415, 'A photo must be a complete JPEG, PNG or WebP image.'],
  import_unreadable: [415, 'This is not a CSV or XLSX file.'],
  import_empty: [422, 'The file has no rows.'],
  import_malformed: [422, 'The file opens a quote that is never closed.'],
  import_no_name_column: [422, 'The file has no column with item names.'],
  import_unknown_column: [422, 'The file has no such column.'],
  import_decimal_unclear: [422, 'The file does not show whether "." or "," marks decimals.'],
  unknown_item: [422, 'The item is not in this company.'],
  unknown_category: [422, 'The category is not in this company.'],
  unknown_reason: [422, 'The reason is not in this company.'],
  unknown_sector: [422, 'The sector is not in this company.'],
  stamp_ahead: [422, "The time is ahead of the server's clock. Check the device's date."],
  occurred_in_future: [422, 'The loss is dated later than it was recorded.'],
  too_many_attempts: [429, 'Too many tries. Wait a few minutes.'],
  internal: [500, 'Something went wrong on the server. Try again.'],
  mail_failed: [503, 'The mail could not be sent. Check the address and try again.'],
  unavailable: [503, 'The server is not ready. Try again.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;

export function isErrorCode(text: string): text is ErrorCode {
  return Object.hasOwn(ERRORS, text);
}

interface RefusalOptions {
  /** Replaces the code's standard message with a more exact one. */
  message?: string;
  /** What a program needs to act on it, such as the twin of a duplicate name. */
  details?: Record<string, unknown>;
}

/** Thrown on the server to refuse a request, and in the app when the server has. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: Record<string, unknown> | undefined;

  constructor(code: ErrorCode, { message, details }: RefusalOptions = {}) {
    const [status, standardMessage] = ERRORS[code];
    super(message ?? standardMessage);
    this.code = code;
    this.status = status;
    this.details = details;
  }
}
