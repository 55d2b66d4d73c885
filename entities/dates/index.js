export * from './days.js';
export * from './format.js';
export * from './parse.js';
export * from './repeats.js';
