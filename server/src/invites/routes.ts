import { idParams } from '@retail-loss/domain/schemas/fields';
import {
  inviteProofSchema,
  inviteSchema,
  memberSchema,
  newInviteSchema,
} from '@retail-loss/domain/schemas/member';
import { loadUser } from '../auth/users';
import type { Api } from '../http/api';
import { writeTenant } from '../http/tenant';
import { acceptInvite, createInvite } from './queries';

export function inviteRoutes(api: Api): void {
  const { config, database, clock } = api.services;

  api.post(
    '/invites',
    {
      schema: { summary: 'Invite someone', body: newInviteSchema, response: { 200: inviteSchema } },
    },
    (request) => {
      const origin = config.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
      return writeTenant(request, 'manageTeam', (tenant) =>
        createInvite(tenant, request.body, origin),
      );
    },
  );

  api.post(
    '/invites/:id/accept',
    {
      schema: {
        summary: "Join with the link's token, or with a verified email",
        params: idParams,
        body: inviteProofSchema.nullish(),
        response: { 200: memberSchema },
      },
    },
    ({ params, body, caller }) =>
      database.transaction(async (tx) => {
        const user = await loadUser(tx, caller.userId);
        return acceptInvite(tx, { id: params.id, token: body?.token, user, now: clock() });
      }),
  );
}
