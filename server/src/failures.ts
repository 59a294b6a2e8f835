export type Failure = Error & { code?: string; statusCode?: number };

/** The error underneath. Drizzle's wrapper quotes a query's parameters, which may be secret. */
export function rootCause(error: unknown): Failure {
  if (!(error instanceof Error)) return new Error(String(error));
  const wrapsAnother = error.cause instanceof Error && !Reflect.has(error, 'statusCode');
  return wrapsAnother ? rootCause(error.cause) : error;
}
