import { accountRoutes } from '../auth/accountRoutes';
import { authRoutes } from '../auth/routes';
import { billingRoutes } from '../billing/routes';
import { companyRoutes } from '../companies/routes';
import { hintRoutes } from '../hints/routes';
import { goalRoutes } from '../goals/routes';
import { importRoutes } from '../import/routes';
import { inviteRoutes } from '../invites/routes';
import { itemRoutes } from '../items/routes';
import { listRoutes } from '../lists/routes';
import { lossRoutes } from '../losses/routes';
import { memberRoutes } from '../members/routes';
import { photoRoutes } from '../photos/routes';
import { pushRoutes } from '../push/routes';
import { syncRoutes } from '../sync/routes';
import type { Api } from './api';
import { healthRoutes } from './health';

export const ROUTES: ((api: Api) => void)[] = [
  accountRoutes,
  authRoutes,
  billingRoutes,
  companyRoutes,
  goalRoutes,
  healthRoutes,
  hintRoutes,
  importRoutes,
  inviteRoutes,
  itemRoutes,
  listRoutes,
  lossRoutes,
  memberRoutes,
  photoRoutes,
  pushRoutes,
  syncRoutes,
];
