// A page has no secret that the browser's own tools cannot read, so a lock here would protect nothing.
export const canLock = false;
export const askForOwner = async () => 'noScreenLock';
export const hideFromSwitcher = async () => {};
export const TopLayer = ({ children }) => children;
