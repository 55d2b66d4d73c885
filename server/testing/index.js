export * from './assertions.js';
export * from './family.js';
export * from './people.js';
export * as make from './records.js';
export * from './server.js';
