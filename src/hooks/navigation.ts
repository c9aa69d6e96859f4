import { router, type Href } from 'expo-router';

/** Goes back, or to `fallbackRoute` when a link opened the page and there is no history. */
export function navigateBack(fallbackRoute: Href = '/today'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackRoute);
}
