import {
  entryChangeSchema,
  entrySchema,
  LIST_NAMES,
  newEntrySchema,
} from '@retail-loss/domain/schemas/entry';
import { idParams } from '@retail-loss/domain/schemas/fields';
import type { Api } from '../http/api';
import { writeTenant } from '../http/tenant';
import { changeEntry, createEntry, loadEntry } from './queries';

export function listRoutes(api: Api): void {
  const response = { 200: entrySchema };

  for (const list of LIST_NAMES) {
    api.post(
      `/${list}`,
      { schema: { summary: `Add to the ${list}`, body: newEntrySchema, response } },
      (request) =>
        writeTenant(request, 'editSetup', (tenant) => createEntry(tenant, list, request.body)),
    );

    api.patch(
      `/${list}/:id`,
      {
        schema: {
          summary: `Change, archive or restore one of the ${list}`,
          params: idParams,
          body: entryChangeSchema,
          response,
        },
      },
      (request) =>
        writeTenant(request, 'editSetup', async (tenant) =>
          changeEntry(tenant, await loadEntry(tenant, list, request.params.id), request.body),
        ),
    );
  }
}
