// A browser has no toast of its own, so the app's bar shows every message.
export const showSystemToast = null;
