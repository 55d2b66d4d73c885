export * from './amounts.js';
export * from './currencies.js';
export * from './format.js';
export * from './parse.js';
