export * from './history.js';
export * from './instalments.js';
export * from './people.js';
export * from './steps.js';
