/** Keeps a copy of the app for starting offline, and learns of newer versions. */
export interface Updates {
  /** Call it once the first screen is up. */
  start(): void;
  /** A newer version is downloaded. It takes over at the next start, or on `apply`. */
  isWaiting(): boolean;
  subscribe(listener: () => void): () => void;
  /** Restarts the app. */
  apply(): void;
}
