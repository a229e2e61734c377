import { changed } from '../store/queue/effects';
import { post } from './http/client';
import { paths } from './http/paths';
import { useList, useRecord } from './cache/queries';

export const useStaff = () => useList({ type: 'staff', url: paths.staff() });

export const useStaffMember = id =>
  useRecord({ type: 'staff', id, url: paths.staff(id) });

export const createStaffMember = details => post(paths.staff(), details);

export const resetStaffPassword = ({ id }) =>
  post(paths.staff(id, 'password'), {});

export const editStaffMember = (member, changes) => ({
  title: `Edit ${member.displayName}`,
  requests: [{ method: 'patch', url: paths.staff(member.id), data: changes }],
  effects: [changed('staff', member, { set: changes })],
});
