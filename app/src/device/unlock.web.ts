// A browser cannot ask for the device's lock, other than through a passkey.
export const unlock = null;
