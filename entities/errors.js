/**
 * A broken rule, with a message that a person can read. `field` lets a form show it beside the
 * right input, and `id` names the record at fault.
 */
export class RuleError extends Error {
  name = 'RuleError';

  constructor(status, code, message, field) {
    super(message);
    Object.assign(this, { status, code, field });
  }
}

export const invalid = (field, message, code = 'invalid') => new RuleError(422, code, message, field);

export const forbidden = (message, field) => new RuleError(403, 'forbidden', message, field);
