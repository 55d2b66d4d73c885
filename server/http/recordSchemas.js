// The JSON Schema of each record type's view, worked out from its declaration.
import { DECLARATIONS, ROLES } from '#entities';

export const TEXT = { type: 'string' };
export const ID = { type: 'string', format: 'uuid' };
export const DAY = { type: 'string', format: 'date' };
export const TIMESTAMP = { type: 'string', format: 'date-time' };
export const DECIMAL = { type: 'string', pattern: '^-?\\d+(\\.\\d+)?$' };
export const CURRENCY = { type: 'string', pattern: '^[A-Z]{3}$' };
export const FLAG = { type: 'boolean' };

export const choiceOf = (values) => ({ type: typeof values[0], enum: values });

export const listOf = (items) => ({ type: 'array', items });

export const shapeOf = (required, optional = {}) => ({
  type: 'object',
  required: Object.keys(required),
  properties: { ...required, ...optional },
});

export const orNull = (schema) => ({
  ...schema,
  nullable: true,
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

export const HOUSEHOLD = shapeOf({
  id: ID,
  name: TEXT,
  baseCurrency: CURRENCY,
  ownerId: { ...ID, description: "The owner's user id" },
  givingYearStart: { type: 'string', pattern: '^\\d\\d-\\d\\d$' },
  createdAt: TIMESTAMP,
});

export const MEMBER = shapeOf({
  id: ID,
  householdId: ID,
  userId: ID,
  displayName: TEXT,
  role: choiceOf(ROLES),
  joinedAt: TIMESTAMP,
  leftAt: orNull(TIMESTAMP),
});

const STAMPS = {
  id: ID,
  householdId: ID,
  createdBy: ID,
  updatedBy: ID,
  updatedAt: TIMESTAMP,
  ownerMemberId: ID,
};

const KINDS = {
  text: () => TEXT,
  day: () => DAY,
  currency: () => CURRENCY,
  decimal: () => DECIMAL,
  link: () => ID,
  choice: ({ choices }) => choiceOf(choices),
  wholeNumber: ({ min, max }) => ({ type: 'integer', minimum: min, maximum: max }),
  list: ({ item }) => listOf(valueOf(item)),
  shape: ({ kinds }) =>
    shapeOf(Object.fromEntries(Object.entries(kinds).map(([name, kind]) => [name, fieldOf(kind)]))),
};

const valueOf = ({ about }) => KINDS[about.is](about);

/** A link that the reader does not get is null, even one that a writer must give. */
function fieldOf(kind) {
  const mayBeNull = kind.required ? kind.isLink && kind.hideable : kind.unset === null;
  return mayBeNull ? orNull(valueOf(kind)) : valueOf(kind);
}

function viewOf({ viewFields, fields, derived = {}, mask }) {
  const schemaOf = (name) =>
    STAMPS[name] ?? (derived[name] ? { ...fieldOf(derived[name]), readOnly: true } : fieldOf(fields[name]));
  const view = shapeOf(Object.fromEntries(viewFields.map((name) => [name, schemaOf(name)])));
  return mask
    ? { ...view, required: ['id'], description: 'A reader who gets part of it gets fewer fields.' }
    : view;
}

/** `[type, schema]` for every type of record. */
export const recordSchemas = () =>
  DECLARATIONS.map((declaration) => [
    declaration.type,
    { household: HOUSEHOLD, member: MEMBER }[declaration.type] ?? viewOf(declaration),
  ]);
