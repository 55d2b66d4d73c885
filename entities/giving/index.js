export * from './gifts.js';
export * from './pledges.js';
export * from './summary.js';
export * from './years.js';
