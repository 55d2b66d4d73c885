/** A build can carry its family's server. Anyone can set another when signing in. */
export const defaultAddress = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

export const isAddressSettable = true;
