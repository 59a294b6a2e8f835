import type { Permission } from '@retail-loss/domain/roles';
import type { ComponentType, ReactElement } from 'react';
import { useCan } from '@/store/workspace';
import { DeadEnd } from './DeadEnds';

/** Refuses a screen to a role that lacks the permission, also when reached by a link. */
export function guarded(permission: Permission, Screen: ComponentType): ComponentType {
  return function Guarded(): ReactElement {
    return useCan(permission) ? <Screen /> : <DeadEnd cause="notAllowed" />;
  };
}
