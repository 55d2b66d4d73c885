export { ANYONE, isNarrower, isOpen, VISIBILITIES } from './audiences.js';
export { mayChange, mayCreate, mayDelete } from './permissions.js';
export { isManager, isViewer, mayManageAccount, mayRecordOn, maySendTo, ROLES } from './roles.js';
export { isEntitled, sees, viewOf } from './view.js';
