import type { FastifySchema } from 'fastify';
import * as z from 'zod';

/** A route's options that describe its upload in OpenAPI. The handler checks it while reading it. */
export function multipartRoute<Schema extends FastifySchema>(
  fields: z.ZodRawShape,
  schema: Schema,
): { schema: Schema; validatorCompiler: () => () => true } {
  const body = z.object({ ...fields, file: z.file() });
  return {
    schema: { ...schema, body, consumes: ['multipart/form-data'] },
    validatorCompiler: () => () => true,
  };
}
