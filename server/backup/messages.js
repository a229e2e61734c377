import { OperatorError } from '../operator-error.js';
import { readSettings } from '../settings.js';

// What `backup` and `restore` share.

const NAMED_PICTURES = 5;

const DISK_PROBLEMS = {
  ENOENT: 'there is no such file or folder',
  EISDIR: 'that is a folder, not a file',
  ENOTDIR: 'there is no such folder',
  EACCES: 'this user is not allowed to',
  ENOSPC: 'the disk is full',
  SQLITE_FULL: 'the disk is full',
};

export function refusePostgres(tool) {
  if (readSettings(process.env).databaseUrl) {
    throw new OperatorError(
      `DATABASE_URL is set, so the records are in PostgreSQL. Use its ${tool} and copy the files folder, as docs/backup.md shows.`,
    );
  }
}

export const failingTo = task => error => {
  if (!error.syscall && !error.code?.startsWith('SQLITE_')) {
    throw error;
  }
  throw new OperatorError(
    `Cannot ${task}: ${DISK_PROBLEMS[error.code] ?? error.message}.`,
  );
};

export function warnOfLost({ lost, pictures }) {
  if (lost.length > 0) {
    const named = lost.slice(0, NAMED_PICTURES).join(', ');
    console.error(
      `Warning: ${lost.length} of ${pictures} pictures were missing from the warehouse's disk, such as ${named}.`,
    );
  }
}
