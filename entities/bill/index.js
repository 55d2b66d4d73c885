export * from './card.js';
export * from './occurrences.js';
export * from './payment.js';
export { isSameOccurrence } from './record.js';
