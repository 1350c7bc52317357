import { isObject } from '../../core/merge/shape';
import { VAULT_FILE_NAME, type RemoteFile } from '../../core/sync/ports';
import { fieldsOf, unreadable } from './answers';
import type { DriveCall } from './call';

const QUERY = {
  spaces: 'appDataFolder',
  q: `name = '${VAULT_FILE_NAME}'`,
  fields: 'nextPageToken,files(id,md5Checksum)',
  pageSize: '1000',
};

export function readFile(file: unknown): RemoteFile {
  if (!isObject(file) || typeof file.id !== 'string') throw unreadable();
  return { id: file.id, checksum: typeof file.md5Checksum === 'string' ? file.md5Checksum : '' };
}

/** Pages may be short or empty; only a missing token ends the list. */
export async function listFiles(call: DriveCall, mayRestart = true): Promise<RemoteFile[]> {
  const found = new Map<string, RemoteFile>();
  const tokens = new Set<string>();
  let query: Record<string, string> = QUERY;
  for (;;) {
    const response = await call.send({ method: 'GET', url: call.url('/drive/v3/files', query) });
    // Drive can reject a page token that it gave.
    if (response.status === 400 && tokens.size > 0 && mayRestart) return listFiles(call, false);
    const { files, nextPageToken } = fieldsOf(response);
    if (!Array.isArray(files)) throw unreadable();
    for (const file of files.map(readFile)) found.set(file.id, file);
    if (typeof nextPageToken !== 'string' || nextPageToken === '') return [...found.values()];
    if (tokens.has(nextPageToken)) throw unreadable();
    tokens.add(nextPageToken);
    query = { ...QUERY, pageToken: nextPageToken };
  }
}
