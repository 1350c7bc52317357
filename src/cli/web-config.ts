/** What the web app reads from /config.json. */
export interface WebConfig {
  googleClientId?: string;
  /** Addresses that stand in for Google's. */
  googleEndpoints?: { authorization: string; token: string; api: string };
}
