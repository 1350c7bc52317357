import type { Services } from '../state/services';

export function useTrashPurge(services: Services): void {
  void services;
}
