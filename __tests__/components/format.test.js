import * as format from '../../src/utils/format';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 6, 10, 42) }));
afterEach(() => jest.useRealTimers());

test.each([
  ['day', '2027-01-01', '01 Jan 2027'],
  ['day', null, ''],
  ['moment', '2027-01-06T09:14:00', '06 Jan, 09:14'],
  ['moment', '2026-12-29T09:14:00', '29 Dec 2026, 09:14'],
  ['asOf', new Date(2027, 0, 6, 8, 5).getTime(), 'as of 08:05'],
  ['asOf', new Date(2027, 0, 5, 8, 5).getTime(), 'as of 05 Jan, 08:05'],
  ['dollars', 1250, '$1,250.00'],
  ['dollars', 0, '$0.00'],
  ['pounds', 0.125, '0.125 lb'],
  ['initials', ' sample  freight company', 'SF'],
  ['initials', '𠮷田', '𠮷'],
])('%s writes %j as %j', (name, value, written) => {
  expect(format[name](value)).toBe(written);
});
