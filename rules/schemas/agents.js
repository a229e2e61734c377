import { object } from 'yup';
import { editOf } from './edits.js';
import { email, flag, newPassword, recordId, text } from './fields.js';
import { listQuery } from './paging.js';

/** Built in, the same in every warehouse: for boxes whose owner is not known. */
export const UNKNOWN_AGENT = {
  id: '00000000-0000-4000-8000-000000000000',
  code: 'UNKNOWN',
  name: 'Unknown owner',
};

const CODE_LENGTH = 'Use 3 to 10 characters.';

const details = {
  code: text(10)
    .uppercase()
    .required('Enter a code, such as A100.')
    .min(3, CODE_LENGTH)
    .max(10, CODE_LENGTH),
  name: text().required("Enter the agent's name."),
  email: email().required("Enter the agent's email."),
  phone: text(40),
};

export const newAgentSchema = object({
  id: recordId(),
  ...details,
  password: newPassword(),
});

export const agentEditSchema = editOf({ ...details, active: flag() });

export const agentListSchema = listQuery({ q: text(), active: flag() });
