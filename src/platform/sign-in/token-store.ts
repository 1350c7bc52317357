import type { Clock, Secrets } from '../../core/ports';
import { createQueue } from '../../core/queue';
import { SyncError } from '../../core/sync/errors';
import type { Tokens } from './google';

const SECRET = 'google-tokens';

/** A token this close to its end would run out on the way. */
const MARGIN_SECONDS = 60;

/** One sign-in's tokens. It stays the same object until the next sign-in. */
interface Held {
  accessToken?: string;
  expiresAt: number;
  renewal?: string;
}

export class TokenStore {
  private held: Held | undefined;
  private readonly queue = createQueue();

  constructor(
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  read(): Promise<Held> {
    return this.run(async () => (this.held ??= parse(await this.secrets.get(SECRET))));
  }

  replace(tokens: Tokens): Promise<void> {
    return this.run(async () => {
      const held = this.heldOf(tokens);
      await this.save(held);
      this.held = held;
    });
  }

  /** False when `held` belongs to a sign-in that has ended. */
  renew(held: Held, tokens: Tokens): Promise<boolean> {
    return this.run(async () => {
      if (held !== this.held) return false;
      // Google leaves the refresh token out of its answer to a refresh.
      const renewed = this.heldOf({ ...tokens, renewal: tokens.renewal ?? held.renewal });
      if (renewed.renewal !== held.renewal) await this.save(renewed);
      Object.assign(held, renewed);
      return true;
    });
  }

  /** With `only`, it spares a later sign-in. */
  drop(only?: Held): Promise<void> {
    return this.run(async () => {
      if (only && only !== this.held) return;
      this.held = { expiresAt: 0 };
      await this.secrets.remove(SECRET);
    });
  }

  private heldOf({ accessToken, lifetimeSeconds, renewal }: Tokens): Held {
    const expiresAt = lifetimeSeconds
      ? this.clock.now() + (lifetimeSeconds - MARGIN_SECONDS) * 1000
      : Number.MAX_SAFE_INTEGER;
    return { accessToken, expiresAt, renewal };
  }

  /** A phone keeps only the renewal: with the access token it could pass the keychain's 2 KB. */
  private save(held: Held): Promise<void> {
    const kept: Held = held.renewal ? { renewal: held.renewal, expiresAt: 0 } : held;
    return this.secrets.set(SECRET, JSON.stringify(kept));
  }

  private run<T>(job: () => Promise<T>): Promise<T> {
    return this.queue(job).catch((cause: unknown) => {
      throw new SyncError('storage', { cause });
    });
  }
}

/** An entry that cannot be read costs one sign-in. */
function parse(text: string | null): Held {
  try {
    return { expiresAt: 0, ...(JSON.parse(text ?? '{}') as Partial<Held>) };
  } catch {
    return { expiresAt: 0 };
  }
}
