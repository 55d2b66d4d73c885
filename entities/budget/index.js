export * from './coverage.js';
export * from './figures.js';
export * from './limits.js';
export * from './pace.js';
export * from './periods.js';
export * from './succession.js';
