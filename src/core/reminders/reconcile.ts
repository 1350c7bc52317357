import { dequal } from 'dequal';
import type { LocalNotification, Notifications } from './ports';

export interface Wanted {
  readonly upcoming: readonly LocalNotification[];
  /**
   * Whether one whose time has passed should still be shown. Android delays alarms and a sleeping
   * laptop delays timers, so opening the app must not cancel what is about to appear.
   */
  readonly isLate: (pending: LocalNotification) => boolean;
  /** False without permission, when the system may refuse. What is stale is cancelled anyway. */
  readonly maySchedule: boolean;
}

/** Makes the system's list match, touching only what differs. One refusal does not stop the rest. */
export async function reconcile(
  system: Notifications,
  { upcoming, isLate, maySchedule }: Wanted,
): Promise<void> {
  const missing = new Map(upcoming.map((notification) => [notification.id, notification]));
  const stale: string[] = [];
  for (const pending of await system.pending()) {
    if (dequal(pending, missing.get(pending.id))) missing.delete(pending.id);
    else if (missing.has(pending.id) || !isLate(pending)) stale.push(pending.id);
  }
  // Cancelling comes first, so that the list never passes the system's limit on the way.
  await Promise.all(stale.map((id) => system.cancel(id)));
  if (!maySchedule) return;
  const results = await Promise.allSettled(
    Array.from(missing.values(), (notification) => system.schedule(notification)),
  );
  for (const result of results) if (result.status === 'rejected') throw result.reason;
}
