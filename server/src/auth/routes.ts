import {
  accountSchema,
  grantSchema,
  refreshSchema,
  signInSchema,
  signUpSchema,
} from '@retail-loss/domain/schemas/account';
import * as z from 'zod';
import { companiesOf } from '../companies/queries';
import { PUBLIC, type Api } from '../http/api';
import { invitesFor } from '../invites/queries';
import { endSignIn, refreshSignIn, startSignIn } from './tokens';
import { createUser, loadUser, toUser, userWithPassword } from './users';

export function authRoutes(api: Api): void {
  const { services } = api;
  const { direct } = services.database;
  const response = { 200: grantSchema };

  api.post(
    '/auth/signup',
    { config: PUBLIC, schema: { summary: 'Create an account', body: signUpSchema, response } },
    async ({ body }) => startSignIn(services, await createUser(direct, body, services.clock())),
  );

  api.post(
    '/auth/login',
    { config: PUBLIC, schema: { summary: 'Sign in by password', body: signInSchema, response } },
    async ({ body }) => startSignIn(services, await userWithPassword(direct, body)),
  );

  api.post(
    '/auth/refresh',
    { config: PUBLIC, schema: { summary: 'Renew both tokens', body: refreshSchema, response } },
    ({ body }) => refreshSignIn(services, body.refreshToken),
  );

  api.post(
    '/auth/logout',
    {
      config: PUBLIC,
      schema: { summary: 'End one sign-in', body: refreshSchema, response: { 200: z.object({}) } },
    },
    async ({ body }) => {
      await endSignIn(direct, body.refreshToken);
      return {};
    },
  );

  api.get(
    '/me',
    {
      schema: {
        summary: 'The user, their companies and invites',
        response: { 200: accountSchema },
      },
    },
    async ({ caller }) => {
      const user = await loadUser(direct, caller.userId);
      const joined = await companiesOf(direct, user.id);
      return {
        user: toUser(user),
        memberships: joined.map(({ company, role }) => ({
          companyId: company.id,
          companyName: company.name,
          role,
        })),
        invites: await invitesFor(direct, user, services.clock()),
      };
    },
  );
}
