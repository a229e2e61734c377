import { listQuery } from '../../../rules/schemas/paging.js';
import {
  issuePasswordSchema,
  newStaffSchema,
  staffEditSchema,
} from '../../../rules/schemas/staff.js';
import { resource } from '../../http/resource.js';
import { withPasswordHash } from '../auth/passwords.js';
import {
  createStaff,
  editStaff,
  getStaff,
  issueStaffPassword,
  listStaff,
} from './operations.js';

export default resource('Staff', {
  'GET /staff': {
    access: 'admin',
    summary: 'List administrators',
    input: listQuery(),
    answer: 'StaffList',
    run: listStaff,
  },
  'GET /staff/:id': {
    access: 'admin',
    summary: 'Read an administrator',
    answer: 'Staff',
    run: getStaff,
  },
  'POST /staff': {
    access: 'admin',
    summary: 'Add an administrator',
    description:
      'Without a password, the answer holds a temporaryPassword, once.',
    input: newStaffSchema,
    status: 201,
    answer: 'StaffWithPassword',
    prepare: withPasswordHash,
    run: createStaff,
  },
  'PATCH /staff/:id': {
    access: 'admin',
    summary: 'Edit, deactivate or reactivate an administrator',
    input: staffEditSchema,
    answer: 'Staff',
    run: editStaff,
  },
  'POST /staff/:id/password': {
    access: 'admin',
    summary:
      "Set or generate an administrator's password, and end their sessions",
    input: issuePasswordSchema,
    answer: 'StaffWithPassword',
    prepare: withPasswordHash,
    run: issueStaffPassword,
  },
});
