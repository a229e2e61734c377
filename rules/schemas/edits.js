import { object } from 'yup';

/** For a PATCH: any field may be left out, but a required one not emptied. */
export const editOf = fields =>
  object(
    Object.fromEntries(
      Object.entries(fields).map(([name, field]) => [
        name,
        field
          .optional()
          .when('.', ([value], optional) =>
            value === undefined ? optional : field,
          ),
      ]),
    ),
  );
