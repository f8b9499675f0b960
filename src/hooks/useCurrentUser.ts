import { hasPermission, type Permission } from '../domain/permissions';
import type { User } from '../domain/types';

import { useStoreSelector } from './useStore';

export function useCurrentUser(): User {
  const user = useStoreSelector(state => state.session.user);
  if (user === null) {
    throw new Error('useCurrentUser was called before sign-in');
  }
  return user;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useCurrentUser().role, permission);
}
