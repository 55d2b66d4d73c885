export { ACCOUNT_TYPES } from './record.js';
export * from './totals.js';
