export { isOneSided, maskEntry } from './bridges.js';
export * from './movements.js';
export * from './postings.js';
export * from './search.js';
export * from './conversion.js';
