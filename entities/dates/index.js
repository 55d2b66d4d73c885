export * from './days.js';
export * from './repeats.js';
