/** `jest.mock('expo-sharing', () => require('…/test/fakes/expo-sharing'))` */
import { disk } from './expo-file-system';

/** Each file as it was when the sheet opened. */
export const shared: { uri: string; name: string; mimeType?: string; bytes: Uint8Array }[] = [];

export async function shareAsync(uri: string, { mimeType }: { mimeType?: string } = {}) {
  const bytes = disk.files.get(uri);
  if (!uri.startsWith('file://') || !bytes) throw new Error('Not a readable local file');
  shared.push({ uri, name: uri.slice(uri.lastIndexOf('/') + 1), mimeType, bytes });
}
