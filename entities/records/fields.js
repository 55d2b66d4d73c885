// The kinds of field that record declarations are made of.
//
// `read(value, siblings, context)` turns what a client sent into the stored form, or throws.
// `siblings` holds the fields read so far, so links and the currency are declared before amounts.
// `mapLinks(value, replace)` visits the ids in a value, and must cope with unchecked input.
// `about` describes the values that a kind takes, for the API's description and for tests that make up records.
import { isDay, partsOf } from '../dates/days.js';
import { invalid } from '../errors.js';
import { LIMITS } from '../limits.js';
import { fromMinor, toBigMinor } from '../money/amounts.js';
import { decimalsOf, isCurrency } from '../money/currencies.js';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const DECIMAL = /^-?\d{1,30}(?:\.(\d{1,30}))?$/;

/** Every member gets these, so a link to one never needs hiding. */
const PUBLIC_TYPES = ['member', 'category'];

export const isId = (value) => typeof value === 'string' && UUID.test(value);

export const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

function field(label, about, read, traits) {
  return {
    label,
    about,
    required: true,
    unset: null,
    read: (value, siblings, context) =>
      read(value, (problem) => invalid(context.field, `${label} ${problem}.`), siblings, context),
    ...traits,
  };
}

export const optional = (kind, unset = null) => ({ ...kind, required: false, unset });

/** Cannot change once the record exists. */
export const fixed = (kind) => ({ ...kind, fixed: true });

export function readField(kind, value, siblings, context) {
  const result = value == null ? null : kind.read(value, siblings, context);
  if (result !== null) return result;
  if (kind.required) throw invalid(context.field, `${kind.label} is required.`);
  return kind.unset;
}

const anyText = (label, maxLength, tidy) =>
  field(label, { is: 'text' }, (value, refuse) => {
    if (typeof value !== 'string') throw refuse('must be text');
    // An emoji is two UTF-16 units but one character.
    if (value.length > maxLength && (value.length > 2 * maxLength || [...value].length > maxLength)) {
      throw refuse(`can have at most ${maxLength} characters`);
    }
    if (value.includes('\0')) throw refuse('cannot contain a NUL character');
    return value.trim() ? tidy(value) : null;
  });

export const name = (label) => anyText(label, LIMITS.nameLength, (value) => value.trim());

export const note = (label) => optional(anyText(label, LIMITS.noteLength, (value) => value));

export const flag = (label) =>
  optional(
    field(label, { is: 'choice', choices: [true, false] }, (value, refuse) => {
      if (typeof value !== 'boolean') throw refuse('must be true or false');
      return value;
    }),
    false,
  );

export const choice = (label, choices) =>
  field(label, { is: 'choice', choices }, (value, refuse) => {
    if (!choices.includes(value)) throw refuse(`must be one of: ${choices.join(', ')}`);
    return value;
  });

export const wholeNumber = (label, min, max) =>
  field(label, { is: 'wholeNumber', min, max }, (value, refuse) => {
    if (!Number.isInteger(value) || value < min || value > max) {
      throw refuse(`must be a whole number from ${min} to ${max}`);
    }
    return value;
  });

export const day = (label) =>
  field(label, { is: 'day' }, (value, refuse) => {
    if (!isDay(value)) throw refuse('must be a real day, written YYYY-MM-DD');
    const { year } = partsOf(value);
    if (year < LIMITS.firstYear || year > LIMITS.lastYear) {
      throw refuse(`must be in the years ${LIMITS.firstYear} to ${LIMITS.lastYear}`);
    }
    return value;
  });

export const currency = () =>
  field('Currency', { is: 'currency' }, (value, refuse) => {
    if (!isCurrency(value)) throw refuse('must be an ISO 4217 code such as USD');
    return value;
  });

function decimalPlaces(value, refuse) {
  const match = typeof value === 'string' && DECIMAL.exec(value);
  if (!match)
    throw refuse(`must be a decimal string of at most ${LIMITS.amountDigits} digits, such as "12.50"`);
  return match[1]?.length ?? 0;
}

/** Money in the record's own currency, unless `currencyOf(siblings, context)` names another. */
export const amount = (label, { allowZero, signed, currencyOf } = {}) =>
  field(label, { is: 'decimal' }, (value, refuse, siblings, context) => {
    const code = currencyOf ? currencyOf(siblings, context) : context.currency();
    const decimals = decimalsOf(code);
    if (decimalPlaces(value, refuse) > decimals) {
      throw refuse(`can have ${decimals ? `at most ${decimals}` : 'no'} decimals in ${code}`);
    }
    const minor = toBigMinor(value, code);
    if (String(minor).replace('-', '').length > LIMITS.amountDigits) {
      throw refuse(`can have at most ${LIMITS.amountDigits} digits`);
    }
    if (minor < 0n && !signed) throw refuse(allowZero ? 'cannot be negative' : 'must be above zero');
    if (minor === 0n && !allowZero) throw refuse(signed ? 'cannot be zero' : 'must be above zero');
    return fromMinor(minor, code);
  });

/** A rate, quantity or percentage: above zero, and kept as it was written. */
export const positiveDecimal = (label, max = Infinity) =>
  field(label, { is: 'decimal' }, (value, refuse) => {
    decimalPlaces(value, refuse);
    if (Number(value) <= 0) throw refuse('must be above zero');
    if (Number(value) > max) throw refuse(`cannot be above ${max}`);
    return value;
  });

/** The id of another record. `type` may be a function of the sibling fields. */
export const link = (label, type, { hideable = !PUBLIC_TYPES.includes(type) } = {}) =>
  field(
    label,
    { is: 'link', type },
    (value, refuse, siblings, context) => {
      if (!isId(value)) throw refuse('must be an id');
      const id = value.toLowerCase();
      // One answer for what is hidden and what does not exist.
      if (!context.isKnown(id, typeof type === 'function' ? type(siblings) : type)) {
        throw invalid(context.field, `${label} was not found.`, 'unknown_reference');
      }
      return id;
    },
    { hideable, isLink: true, mapLinks: (id, replace) => (isId(id) ? replace(id, { type, hideable }) : id) },
  );

export function shape(label, kinds) {
  const entries = Object.entries(kinds);
  const linking = entries.filter(([, kind]) => kind.mapLinks);
  const mapLinks = (value, replace) => {
    if (!isObject(value)) return value;
    const mapped = { ...value };
    for (const [key, kind] of linking) mapped[key] = kind.mapLinks(value[key], replace);
    // A part that has lost a link that it needs, such as a rule without its target, is gone.
    return linking.some(([key, kind]) => kind.required && mapped[key] === null) ? null : mapped;
  };
  return field(
    label,
    { is: 'shape', kinds },
    (value, refuse, _siblings, context) => {
      if (!isObject(value)) throw refuse('must be an object');
      const result = {};
      for (const [key, kind] of entries) result[key] = readField(kind, value[key], result, context);
      return result;
    },
    linking.length > 0 && { mapLinks, hideable: linking.some(([, kind]) => kind.hideable) },
  );
}

export function list(label, item, maxLength = LIMITS.listLength) {
  const fits = (value) => Array.isArray(value) && value.length <= maxLength;
  const mapLinks = (value, replace) =>
    fits(value) ? value.map((each) => item.mapLinks(each, replace)).filter((each) => each !== null) : value;
  const kind = field(
    label,
    { is: 'list', item },
    (value, refuse, siblings, context) => {
      if (!fits(value)) throw refuse(`must be a list of at most ${maxLength}`);
      return value.map((each) => readField(item, each, siblings, context));
    },
    item.mapLinks && { mapLinks, hideable: item.hideable },
  );
  return optional(kind, Object.freeze([]));
}
