// A browser has no secure store.
export { storage as secrets } from './storage';
