export { sharesOfRows } from './allocationRecords.js';
export * from './allocations.js';
export * from './earmarks.js';
export * from './plans.js';
export { targetCurrencyOf } from './record.js';
