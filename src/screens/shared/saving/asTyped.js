import { numberAsTyped } from '../../../../rules/numbers';

/** A record's fields as the text that a form starts from. */
export const asTyped = (record, fields) =>
  Object.fromEntries(
    fields.map(field => {
      const value = record?.[field] ?? '';
      return [field, typeof value === 'number' ? numberAsTyped(value) : value];
    }),
  );
