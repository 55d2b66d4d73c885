export { isId } from './fields.js';
export * from './links.js';
export * from './types.js';
