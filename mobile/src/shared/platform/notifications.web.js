// A page cannot wake itself on a later day, so the web shows what is due on screen only.

export const hasNotifications = false;
export const isAllowed = async () => false;
export const schedule = async () => {};
export const listPending = async () => [];
export const listShown = async () => [];
export const cancel = async () => {};
export const dismiss = async () => {};
export const onTap = () => () => {};
