export type StartFailure =
  | 'insecure_address'
  | 'unsupported_browser'
  | 'no_cipher'
  | 'database_unreadable'
  | 'database_newer'
  | 'needs_connection';

/** Stops the app at a screen that explains why, with nothing on the device changed. */
export class CannotStart extends Error {
  constructor(
    readonly failure: StartFailure,
    options?: ErrorOptions,
  ) {
    super(`The app cannot start: ${failure}`, options);
  }
}
