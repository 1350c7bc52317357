import { newToken } from './folder';
import { driveError } from './replies';

const MULTIPART_LIMIT = 5 * 1024 * 1024;
const CHUNK_UNIT = 256 * 1024;

/** RFC 2387, with the JSON metadata first and the content second. */
function multipart(folder, { headers, body, query }) {
  const boundary = /^multipart\/related;\s*boundary="?([^";]+)/.exec(headers['content-type'])?.[1];
  const pieces = `\r\n${body.toString('latin1')}`.split(`\r\n--${boundary}`);
  if (pieces.length !== 4 || !pieces[3].startsWith('--')) return driveError('badContent');
  if (!/^\r\ncontent-type: application\/json/i.test(pieces[1])) return driveError('badContent');
  const [metadata, content] = pieces
    .slice(1, 3)
    .map((piece) => Buffer.from(piece.slice(piece.indexOf('\r\n\r\n') + 4), 'latin1'));
  if (content.length > MULTIPART_LIMIT) return driveError('uploadTooLarge');
  return folder.create(JSON.parse(metadata.toString()), content, query);
}

export class Uploads {
  /** Drive may keep less of a chunk than it was sent. */
  keepsPerChunk = Infinity;
  /** Clear it to let the resumable uploads in progress expire. */
  sessions = new Map();

  start(folder, request) {
    const { query, headers, body, url } = request;
    if (query.get('uploadType') === 'multipart') return multipart(folder, request);
    if (query.get('uploadType') !== 'resumable') return driveError('invalid');
    const metadata = JSON.parse(body.toString());
    const refusal = folder.refusal(metadata, Number(headers['x-upload-content-length'] ?? 0));
    if (refusal) return refusal;
    const id = newToken();
    this.sessions.set(id, { folder, metadata, query, chunks: [], kept: 0 });
    return { status: 200, headers: { location: `${url.href}&upload_id=${id}` } };
  }

  /** A chunk, or with `bytes *` a question about how much has arrived. */
  resume({ query, headers, body }) {
    const session = this.sessions.get(query.get('upload_id'));
    if (!session) return { status: 404, body: 'Not Found' };
    if (session.result) return session.result;
    const range = /^bytes (?:\*|(\d+)-(\d+))\/(\d+)$/.exec(headers['content-range']);
    if (!range) return driveError('badContent');
    const [first, last, total] = range.slice(1).map(Number);
    if (range[1] !== undefined) {
      const whole = body.length === last - first + 1;
      const aligned = last + 1 === total || body.length % CHUNK_UNIT === 0;
      if (!whole || !aligned || first > session.kept) return driveError('badContent');
      const chunk = body.subarray(session.kept - first).subarray(0, this.keepsPerChunk);
      session.chunks.push(chunk);
      session.kept += chunk.length;
    }
    if (session.kept < total) {
      return { status: 308, headers: session.kept ? { range: `bytes=0-${session.kept - 1}` } : {} };
    }
    const { folder, metadata, chunks } = session;
    return (session.result = folder.create(metadata, Buffer.concat(chunks), session.query));
  }
}
