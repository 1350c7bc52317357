/**
 * `jest.mock('…/modules/secret-clipboard', () => require('…/test/fakes/secret-clipboard'))`
 *
 * It follows the Swift and Kotlin code, and so proves nothing about that code.
 */
import { Platform } from 'react-native';
import { systemClipboard } from './expo-clipboard';

export const secretClipboard = {
  async copyAsync(text: string, lifetime: number) {
    if (systemClipboard.refusesWrites) throw new Error('The clipboard is unavailable');
    const expiresAt = Date.now() + lifetime;
    if (Platform.OS === 'ios') return systemClipboard.put({ text, expiresAt, localOnly: true });
    systemClipboard.put({ text, sensitive: true });
    systemClipboard.clearAt = expiresAt;
  },
};
