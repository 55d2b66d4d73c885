export * from './dates/index.js';
export * from './errors.js';
export * from './limits.js';
export * from './money/index.js';
export * from './text/index.js';
