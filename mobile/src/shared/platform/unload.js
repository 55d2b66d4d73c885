/** A phone app has no reload or tab to close. */
export const askBeforeUnload = () => undefined;
