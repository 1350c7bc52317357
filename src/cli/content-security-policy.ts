import type { WebConfig } from './web-config';

const GOOGLE_API = 'https://www.googleapis.com';

/** Sign-in happens in a window of its own, so the page itself only calls these. */
function syncOrigins({ googleClientId, googleEndpoints }: WebConfig): string[] {
  if (!googleClientId) return [];
  const addresses = googleEndpoints ? [googleEndpoints.api, googleEndpoints.token] : [GOOGLE_API];
  return [...new Set(addresses.map((address) => new URL(address).origin))];
}

export function contentSecurityPolicy(config: WebConfig): string {
  return [
    "default-src 'none'",
    // SQLite is WebAssembly.
    "script-src 'self' 'wasm-unsafe-eval'",
    "worker-src 'self'",
    // react-native-web writes its style sheets into the page.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    "font-src 'self'",
    "manifest-src 'self'",
    ["connect-src 'self'", ...syncOrigins(config)].join(' '),
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}
