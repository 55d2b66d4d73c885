export { applyChanges } from './applyChanges.js';
export { changedViews } from './changedViews.js';
export { isSameContent } from './lastWrite.js';
export { Ledger } from './Ledger.js';
