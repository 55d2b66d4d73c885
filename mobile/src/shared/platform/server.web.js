/** The web app belongs to the server that served it. */
export const defaultAddress = window.location.origin;

export const isAddressSettable = false;
