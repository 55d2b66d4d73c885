export * from './founding.js';
export * from './joining.js';
export * from './leaving.js';
export * from './membership.js';
