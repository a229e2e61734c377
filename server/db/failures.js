const AWAY_CODES =
  /^(ECONN|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|EPIPE|EHOSTUNREACH|08|53|55000|57P|SQLITE_(BUSY|FULL|IOERR))/;
// The pg client gives these no code.
const AWAY_MESSAGES =
  /Connection terminated|not queryable|timeout exceeded when trying to connect|Query read timeout/;

export const isDatabaseAway = error =>
  AWAY_CODES.test(error.code) || AWAY_MESSAGES.test(error.message);

export const isDeadlock = error => error.code === '40P01';

export const isDuplicate = error =>
  /^(23505|SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY))$/.test(error.code);
