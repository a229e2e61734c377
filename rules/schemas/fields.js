import { boolean, number, string } from 'yup';
import { readDay } from '../dates.js';
import {
  MAX_DOLLARS,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../limits.js';
import { MAX_DECIMALS, readNumber } from '../numbers.js';

// The kinds of field that forms and requests share. Each takes what people
// type, and is optional until `.required(sentence)`; left blank, it is null.

const isBlank = typed => typeof typed === 'string' && typed.trim() === '';
const blankAsNull = (value, typed) => (isBlank(typed) ? null : value);

const limitedText = longest =>
  string()
    .typeError('Enter text here.')
    .max(longest, `Use at most ${longest} characters.`)
    .nullable();

export const text = (longest = MAX_NAME_LENGTH) =>
  limitedText(longest).trim().transform(blankAsNull);

export const longText = () => text(MAX_NOTE_LENGTH);

export const email = () =>
  text(MAX_EMAIL_LENGTH)
    .lowercase()
    .email('Enter an email address, such as name@example.com.');

export const password = () =>
  limitedText(MAX_PASSWORD_LENGTH).transform(blankAsNull);

export const newPassword = () =>
  password().min(
    MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  );

// Of any version: yup's own check knows none after 5.
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

export const recordId = () =>
  text()
    .lowercase()
    .matches(UUID, 'That is not the id of a record.')
    .meta({ jsonSchema: { format: 'uuid' } });

/** One of an enum's spellings, in any case. */
export const choice = values =>
  text()
    .transform(
      value =>
        values.find(known => known.toLowerCase() === value?.toLowerCase?.()) ??
        value,
    )
    .oneOf(values, `Choose one of: ${values.join(', ')}.`);

/** A filter such as "missing, located", tidied to "Missing,Located". */
export function choices(values) {
  const one = choice(values);
  return text()
    .transform(
      filter =>
        filter &&
        filter
          .split(',')
          .map(name => one.cast(name))
          .join(','),
    )
    .test(
      'choices',
      `Choose among: ${values.join(', ')}.`,
      filter =>
        !filter || filter.split(',').every(name => values.includes(name)),
    );
}

const YES_OR_NO = 'Choose yes or no.';

export const flag = () => boolean().typeError(YES_OR_NO).nonNullable(YES_OR_NO);

export const decimal = (decimals = MAX_DECIMALS) =>
  number()
    .transform((value, typed) =>
      typeof typed === 'string' ? (readNumber(typed).value ?? NaN) : value,
    )
    .transform(blankAsNull)
    .typeError(({ originalValue }) => readNumber(`${originalValue}`).problem)
    .test(
      'decimals',
      decimals ? `Use at most ${decimals} decimals.` : 'Enter a whole number.',
      value => value == null || Number(value.toFixed(decimals)) === value,
    )
    .nullable();

export const wholeNumber = () => decimal(0);

export const dollars = () =>
  decimal(2)
    .min(0, 'The amount cannot be negative.')
    .max(MAX_DOLLARS, 'The amount is too large.');

/** A calendar day, as `2027-01-06` however it was spelled. */
export const day = () =>
  text()
    .transform(value =>
      typeof value === 'string' ? (readDay(value).value ?? value) : value,
    )
    .test('day', (value, { createError }) => {
      const message = value && readDay(value).problem;
      return message ? createError({ message: () => message }) : true;
    });
