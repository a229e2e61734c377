import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// No characters that are taken for each other when read off a screen.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

// Keyboards differ in how they compose accented letters.
const composed = password => password.normalize('NFC');

export const hashPassword = password => hash(composed(password));

// With no account, this still takes as long, so timing does not give away
// which emails are on file.
export const passwordMatches = (passwordHash, password) =>
  passwordHash
    ? verify(passwordHash, composed(password))
    : hashPassword(password).then(() => false);

function generatePassword() {
  const letter = () => ALPHABET[randomInt(ALPHABET.length)];
  const group = () => Array.from({ length: 4 }, letter).join('');
  return [group(), group(), group()].join('-');
}

// A route's `prepare`: swaps the typed password for its hash, or generates a
// temporary one to show once.
export async function withPasswordHash(db, user, { password, ...input }) {
  const temporaryPassword = password ? undefined : generatePassword();
  const passwordHash = await hashPassword(password ?? temporaryPassword);
  return { ...input, passwordHash, temporaryPassword };
}
