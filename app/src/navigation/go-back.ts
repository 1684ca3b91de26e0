import { router } from 'expo-router';

/** A screen that was opened from a link has nothing behind it, and goes to `fallback`. */
export function goBack(fallback = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
