import { Refusal } from '@retail-loss/domain/errors';
import { languageFor } from '@retail-loss/domain/languages';
import { LIMITS } from '@retail-loss/domain/limits';
import {
  importOptionsSchema,
  importResultSchema,
  type ImportOptions,
  type ImportResult,
} from '@retail-loss/domain/schemas/itemImport';
import { isExpired } from '@retail-loss/domain/subscription';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import type { Api } from '../http/api';
import { readTenant, writeTenant } from '../http/tenant';
import { readUpload } from '../http/upload';
import { checked } from '../http/validation';
import { readDrafts } from './drafts';
import { applyPlan, planImport } from './plan';

/** A large file takes hundreds of megabytes while it is worked on, so the rest wait their turn. */
const IMPORTS_AT_ONCE = 2;

function readOptions(field: unknown): ImportOptions {
  let options: unknown = field ?? {};
  try {
    if (typeof field === 'string') options = JSON.parse(field || '{}');
  } catch {
    throw new Refusal('invalid_input', { message: 'options: This is not valid JSON.' });
  }
  return checked(importOptionsSchema, options);
}

async function runImport(
  request: FastifyRequest,
  bytes: Buffer,
  given: ImportOptions,
): Promise<ImportResult> {
  const language = given.language ?? languageFor(request.headers['accept-language']);
  const options = { ...given, language };
  // Before the transaction, so that parsing holds up nobody.
  const file = await readDrafts(bytes, options);
  if (options.dryRun) {
    return (await readTenant(request, 'editSetup', (t) => planImport(t, file, options))).result;
  }
  return writeTenant(request, 'editSetup', async (tenant) => {
    const plan = await planImport(tenant, file, options);
    await applyPlan(tenant, plan);
    return plan.result;
  });
}

export function importRoutes(api: Api): void {
  const inTurn = pLimit(IMPORTS_AT_ONCE);

  api.post(
    '/items/import',
    {
      schema: {
        summary: 'Import a CSV or XLSX catalogue',
        description:
          'Multipart: `options` (JSON with `dryRun`, `columns`, `decimal`, `defaultCategoryId` and `language`, all optional), then `file`.',
        consumes: ['multipart/form-data'],
        response: { 200: importResultSchema },
      },
    },
    async (request) => {
      await readTenant(request, 'editSetup', ({ company, now }) => {
        if (isExpired(company, now)) throw new Refusal('subscription_expired');
      });
      const limit = { bytes: LIMITS.importBytes, refusal: 'import_too_large' } as const;
      const { fields, file } = await readUpload(request, limit);
      const options = readOptions(fields.options);
      return inTurn(() => runImport(request, file, options));
    },
  );
}
