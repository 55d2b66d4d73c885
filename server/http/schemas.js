// Every field has a `title` and a `description` that finish the sentence "<title> must be <description>."
import { invalid, LIMITS } from '#entities';

// No control characters or halves of a surrogate pair: PostgreSQL refuses the one and mangles the other.
const PRINTABLE = '^[^\\p{Cc}\\p{Cs}]*$';

export const object = (required, optional = {}) => ({
  type: 'object',
  title: 'The request',
  description: 'a JSON object',
  required: Object.keys(required),
  properties: { ...required, ...optional },
});

export const text = (title, maxLength = LIMITS.nameLength) => ({
  type: 'string',
  title,
  description: `plain text of 1 to ${maxLength} characters`,
  maxLength,
  pattern: PRINTABLE,
  not: { type: 'string', pattern: '^\\s*$' },
});

export const oneOf = (title, values) => ({ title, description: `one of ${values.join(', ')}`, enum: values });

function explain([{ instancePath, params, parentSchema }]) {
  const missing = params.missingProperty;
  const { title, description } = missing ? parentSchema.properties[missing] : parentSchema;
  return invalid(missing ?? instancePath.split('/')[1], `${title} must be ${description}.`);
}

export const VALIDATION_OPTIONS = {
  // With coercion on, the number 12.5 would pass for the amount "12.5".
  ajv: { customOptions: { coerceTypes: false, verbose: true } },
  schemaErrorFormatter: explain,
};
