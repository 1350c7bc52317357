/** What the three platforms' ways of signing in have in common. */
import type { SignInOptions } from '../../core/sync/ports';

export const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

export interface GoogleEndpoints {
  readonly authorization: string;
  readonly token: string;
  readonly api: string;
}

export const GOOGLE_ENDPOINTS: GoogleEndpoints = {
  authorization: 'https://accounts.google.com/o/oauth2/v2/auth',
  token: 'https://oauth2.googleapis.com/token',
  api: 'https://www.googleapis.com',
};

export type LoadGoogleConfig = () => Promise<{
  /** The client id that this platform signs in with. */
  clientId: string | undefined;
  endpoints: GoogleEndpoints;
}>;

export interface Tokens {
  readonly accessToken: string;
  /** Unknown on Android, where a token serves until Drive rejects it. */
  readonly lifetimeSeconds?: number;
  /** What `renew` needs: iOS's refresh token, or the id of Android's account. */
  readonly renewal?: string;
}

/** One platform's way to get tokens. It rejects with a `SyncError`. */
export interface Provider {
  authorize(options: SignInOptions): Promise<Tokens>;
  /** A browser has none. */
  renew?(renewal: string, stale: string | undefined): Promise<Tokens>;
  forget?(): Promise<void>;
}

export type CreateProvider = (clientId: string, endpoints: GoogleEndpoints) => Provider;
