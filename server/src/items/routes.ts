import { idParams } from '@retail-loss/domain/schemas/fields';
import { itemChangeSchema, itemSchema, newItemSchema } from '@retail-loss/domain/schemas/item';
import type { Api } from '../http/api';
import { writeTenant } from '../http/tenant';
import { changeItem, createItem } from './queries';

export function itemRoutes(api: Api): void {
  const response = { 200: itemSchema };

  api.post(
    '/items',
    { schema: { summary: 'Add an item', body: newItemSchema, response } },
    (request) => writeTenant(request, 'editSetup', (tenant) => createItem(tenant, request.body)),
  );

  api.patch(
    '/items/:id',
    {
      schema: {
        summary: 'Change, archive or restore an item',
        params: idParams,
        body: itemChangeSchema,
        response,
      },
    },
    (request) =>
      writeTenant(request, 'editSetup', (tenant) =>
        changeItem(tenant, request.params.id, request.body),
      ),
  );
}
