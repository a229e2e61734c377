import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

const SPELLINGS = [
  'yyyy M d',
  'yyyyMMdd',
  'd M yyyy',
  'M d yyyy',
  'd MMMM yyyy',
  'MMMM d yyyy',
  'yyyy MMMM d',
  'd MMMM yy',
];
const LONGEST = 40;

/** The calendar day of a moment where this code runs, as `2027-01-06`. */
export const dayOf = moment => format(moment, 'yyyy-MM-dd');

/** Reads a typed calendar day: `{ value: '2027-01-06' }` or `{ problem }`. */
export function readDay(typed) {
  const words = typed
    .slice(0, LONGEST)
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  const dates = SPELLINGS.map(spelling =>
    parse(words, spelling, new Date()),
  ).filter(date => date.getFullYear() >= 1970 && date.getFullYear() < 2200);

  const days = new Set(dates.map(dayOf));
  if (days.size === 1) {
    return { value: dayOf(dates[0]) };
  }
  const readings = dates.map(date => format(date, 'dd MMM yyyy'));
  return {
    problem: days.size
      ? `"${typed.trim()}" can be ${readings.join(' or ')}. Write the month as a word.`
      : 'Enter a date, such as 06 Jan 2027.',
  };
}
