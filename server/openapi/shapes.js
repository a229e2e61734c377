// The few words of JSON Schema that the answers are described in.

export const text = { type: 'string' };
export const number = { type: 'number' };
export const integer = { type: 'integer' };
export const flag = { type: 'boolean' };
export const id = { type: 'string', format: 'uuid' };
export const time = { type: 'string', format: 'date-time' };
export const day = { type: 'string', format: 'date' };
export const dollars = { type: 'number', description: 'US dollars' };

export const oneOf = values => ({ type: 'string', enum: values });
export const listOf = items => ({ type: 'array', items });
export const named = name => ({ $ref: `#/components/schemas/${name}` });
export const orNull = shape => ({ anyOf: [shape, { type: 'null' }] });
export const noted = (shape, description) => ({ ...shape, description });

const STAFF_ONLY = { 'x-staff-only': true, description: 'Left out for agents' };

// Every answer has its `fields`. Agents never get the `staffOnly` ones, and
// the `optional` ones say when they come.
export function record(fields, { staffOnly = {}, optional = {} } = {}) {
  const marked = Object.entries(staffOnly).map(([name, shape]) => [
    name,
    { ...shape, ...STAFF_ONLY },
  ]);
  return {
    type: 'object',
    properties: { ...fields, ...Object.fromEntries(marked), ...optional },
    required: Object.keys(fields),
  };
}

export function extended(base, fields, options) {
  const added = record(fields, options);
  return {
    ...base,
    properties: { ...base.properties, ...added.properties },
    required: [...base.required, ...added.required],
  };
}

export const pageOf = name =>
  record({
    items: listOf(named(name)),
    nextCursor: noted(orNull(text), 'Send it as `cursor` for the next page'),
  });
