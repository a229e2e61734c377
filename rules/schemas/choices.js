import { choice, text } from './fields.js';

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
