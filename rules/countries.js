import { countries } from 'countries-list';

// One collator: on Android, each localeCompare call builds its own in Java.
const alphabet = new Intl.Collator('en');

export const COUNTRIES = Object.entries(countries)
  .map(([code, { name, native }]) => ({ code, name, native }))
  .sort((a, b) => alphabet.compare(a.name, b.name));

export const countryName = code => countries[code]?.name ?? code;
