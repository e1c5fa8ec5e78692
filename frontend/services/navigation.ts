import { router, type Href } from 'expo-router';

/** A page that was opened by its address has nothing behind it, and goes to the fallback. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Opens one of the drawer's pages with nothing but the first page behind it, so that the stack stays short. */
export function openSection(path: Href, isAtStart: boolean): void {
  if (!isAtStart) router.dismissTo('/');
  if (path !== '/') router.push(path);
}
