import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { inDollars } from '../../rules/money';

// A missing value reads as '', which Facts and Row leave out.
const ifPresent = write => value =>
  value == null || value === '' ? '' : write(value);

// parseISO takes a bare `2027-01-06` as a local day, so no zone shifts it.
const dated = write =>
  ifPresent(when => write(typeof when === 'string' ? parseISO(when) : when));

const grouped = new Intl.NumberFormat('en-US', { maximumFractionDigits: 3 });

export const day = dated(date => format(date, 'dd MMM yyyy'));

export const moment = dated(date =>
  format(date, isThisYear(date) ? 'dd MMM, HH:mm' : 'dd MMM yyyy, HH:mm'),
);

export const asOf = dated(
  date => `as of ${isToday(date) ? format(date, 'HH:mm') : moment(date)}`,
);

export const age = dated(date =>
  Date.now() - date < 60_000
    ? 'just now'
    : `${formatDistanceToNowStrict(date)} ago`,
);

export const dollars = ifPresent(inDollars);

export const quantity = ifPresent(number => grouped.format(number));

export const pounds = ifPresent(weight => `${grouped.format(weight)} lb`);

export const cubicFeet = ifPresent(volume => `${grouped.format(volume)} cu ft`);

export const plural = (count, one, many = `${one}s`) =>
  `${grouped.format(count)} ${count === 1 ? one : many}`;

export const joined = (...parts) =>
  parts.filter(part => part || part === 0).join(' · ');

export const initials = ifPresent(name =>
  name
    .trim()
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase(),
);
