/** No reply came, or one that isn't the API's, such as a captive portal's page. */
export class Unreachable extends Error {
  constructor(options?: ErrorOptions) {
    super('The server cannot be reached.', options);
  }
}
