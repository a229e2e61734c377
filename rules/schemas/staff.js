import { object } from 'yup';
import { editOf } from './edits.js';
import { email, flag, newPassword, recordId, text } from './fields.js';

const details = {
  displayName: text().required("Enter the person's name."),
  email: email().required("Enter the person's email."),
};

export const newStaffSchema = object({
  id: recordId(),
  ...details,
  password: newPassword(),
});

export const staffEditSchema = editOf({ ...details, active: flag() });

/** An admin sets someone's password; left blank, one is generated. */
export const issuePasswordSchema = object({ password: newPassword() });
