import { countries } from 'countries-list';

export const COUNTRIES = Object.entries(countries)
  .map(([code, { name, native }]) => ({ code, name, native }))
  .sort((a, b) => a.name.localeCompare(b.name, 'en'));

export const countryName = code => countries[code]?.name ?? code;
