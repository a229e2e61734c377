import {
  extended,
  flag,
  id,
  noted,
  oneOf,
  orNull,
  pageOf,
  record,
  text,
  time,
} from './shapes.js';

const Agent = record({
  id,
  code: text,
  name: text,
  email: noted(orNull(text), 'Null only for UNKNOWN'),
  phone: orNull(text),
  active: flag,
  createdAt: time,
});

const Staff = record({
  id,
  email: text,
  role: oneOf(['admin']),
  displayName: text,
  active: flag,
  createdAt: time,
});

const withPassword = person =>
  extended(
    person,
    {},
    {
      optional: {
        temporaryPassword: noted(
          text,
          'Only if it was generated, and never in a replayed answer',
        ),
      },
    },
  );

export const ACCOUNTS = {
  Session: record({
    accessToken: text,
    refreshToken: text,
    user: record({
      id,
      email: text,
      role: oneOf(['agent', 'admin']),
      agentId: orNull(id),
      agentCode: orNull(text),
      displayName: text,
    }),
  }),
  Agent,
  AgentSummary: record({ id, code: text, name: text }),
  AgentWithPassword: withPassword(Agent),
  AgentList: pageOf('Agent'),
  Staff,
  StaffWithPassword: withPassword(Staff),
  StaffList: pageOf('Staff'),
};
