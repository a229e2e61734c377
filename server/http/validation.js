import { convertSchema } from '@sodaru/yup-to-json-schema';
import { ValidationError } from 'yup';
import { MAX_ARRAY_LENGTH, MAX_TEXT_LENGTH } from './limits.js';
import { invalid, malformed } from './refusals/general.js';

// PostgreSQL stores no NUL, and neither database half of a surrogate pair.
const SCALAR = { maxLength: MAX_TEXT_LENGTH, pattern: '^[^\\u0000\\p{Cs}]*$' };

// Only the outline of a JSON schema: which keys exist, how deep and how long.
// Values stay loose, because yup reads "12,5" and words the messages.
function outlineOf({ type, properties = {}, items = {}, maxItems }) {
  const types = [type].flat();
  if (types.includes('object')) {
    const fields = Object.entries(properties).map(([name, field]) => [
      name,
      outlineOf(field),
    ]);
    return {
      type: ['object', 'null'],
      properties: Object.fromEntries(fields),
      additionalProperties: false,
    };
  }
  if (types.includes('array')) {
    return {
      type: ['array', 'null'],
      items: outlineOf(items),
      maxItems: maxItems ?? MAX_ARRAY_LENGTH,
    };
  }
  const other = types.includes('boolean') ? 'boolean' : 'number';
  return { ...SCALAR, type: ['string', other, 'null'] };
}

function outlineRefusal({ instancePath, keyword, params }) {
  const field = instancePath
    .slice(1)
    .replace(/\/(\d+)/g, '[$1]')
    .replaceAll('/', '.');
  if (!field) {
    return malformed('The request must be a JSON object.');
  }
  if (keyword === 'maxItems') {
    return invalid({
      [field]: `At most ${params.limit} are allowed in ${field}.`,
    });
  }
  if (keyword === 'maxLength') {
    return invalid({ [field]: `The text in ${field} is too long.` });
  }
  const message =
    keyword === 'pattern'
      ? `The text in ${field} has a character that cannot be stored.`
      : `The value of ${field} is of the wrong kind.`;
  return malformed(message, { [field]: message });
}

function fieldsOf(error) {
  const fields = {};
  for (const { path, message } of error.inner) {
    fields[path || 'form'] ??= message;
  }
  return fields;
}

// Ajv goes first and drops unknown keys from `raw`: yup takes seconds over a
// huge array, and throws on a key named `constructor`.
export function validatorFor(schema) {
  const outline = outlineOf(convertSchema(schema));
  let fitsOutline;
  return (request, raw) => {
    fitsOutline ??= request.compileValidationSchema(outline);
    if (!fitsOutline(raw)) {
      throw outlineRefusal(fitsOutline.errors[0]);
    }
    try {
      return schema.validateSync(raw, {
        abortEarly: false,
        disableStackTrace: true,
      });
    } catch (error) {
      if (!ValidationError.isError(error)) {
        throw error;
      }
      const fields = fieldsOf(error);
      throw request.method === 'GET'
        ? malformed(Object.values(fields)[0], fields)
        : invalid(fields);
    }
  };
}

export const AJV_OPTIONS = {
  coerceTypes: false,
  removeAdditional: true,
  allowUnionTypes: true,
};
