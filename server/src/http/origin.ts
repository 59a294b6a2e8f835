import type { FastifyRequest } from 'fastify';

/** Where people reach the app, for links that point into it. */
export function publicOrigin({ server, protocol, host }: FastifyRequest): string {
  return server.services.config.PUBLIC_URL ?? `${protocol}://${host}`;
}
