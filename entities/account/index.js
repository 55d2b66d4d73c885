export { ACCOUNT_TYPES } from './record.js';
