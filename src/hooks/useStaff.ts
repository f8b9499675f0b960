import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '../domain/types';
import {
  createStaffMember,
  getStaffQuery,
  resendInvitation,
  updateAccount,
  updateStaffMember,
} from '../services/api/staff';
import { sessionActions } from '../shared/redux/sessionSlice';

import { useInvalidatingMutation } from './useInvalidatingMutation';
import { useStoreDispatch } from './useStore';

export function useStaff() {
  return useQuery(getStaffQuery());
}

/** Returns a function that joins the display names of user ids with commas. */
export function useStaffNames(): (...userIds: (string | null)[]) => string {
  const staff = useStaff().data ?? [];
  return (...userIds) =>
    userIds.flatMap(userId => staff.find(user => user.id === userId)?.displayName ?? []).join(', ');
}

export function useCreateStaffMember() {
  return useInvalidatingMutation(createStaffMember, getStaffQuery().queryKey);
}

export function useUpdateStaffMember() {
  return useInvalidatingMutation(updateStaffMember, getStaffQuery().queryKey);
}

export function useResendInvitation() {
  return useInvalidatingMutation(resendInvitation, getStaffQuery().queryKey);
}

export function useUpdateAccount() {
  const dispatch = useStoreDispatch();
  return useInvalidatingMutation(async (changes: Schemas['AccountUpdateRequest']) => {
    dispatch(sessionActions.userUpdated(await updateAccount(changes)));
  }, getStaffQuery().queryKey);
}
