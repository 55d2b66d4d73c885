export * from './family.js';
export * from './people.js';
export * from './server.js';
