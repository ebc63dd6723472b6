/**
 * Keeps the router away from the sign-in redirect. Android also delivers it as a deep link, while
 * expo-auth-session is waiting for it behind the Sign in screen. Null ignores a link.
 */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  if (!/\/auth-callback(\?|$)/.test(link.path)) return link.path;
  return link.initial ? '/' : null;
}
