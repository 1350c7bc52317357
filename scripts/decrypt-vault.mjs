// Prints a backup's JSON without the app, following docs/vault-format.md:
//   SECURE_NOTES_PASSPHRASE=… node scripts/decrypt-vault.mjs < vault.enc
import { createDecipheriv, createHmac, pbkdf2Sync } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

function decrypt(file, typed) {
  const { version, salt, iterations, generation } = file;
  if (version !== 1) throw new Error('This is not a version 1 vault file.');
  if (!(iterations >= 200_000 && iterations <= 10_000_000)) throw new Error('Bad iteration count.');
  const binary = (name) => Buffer.from(file[name], 'base64');

  const passphrase = typed
    .normalize('NFKC')
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => digit.charCodeAt(0) % 16);
  const key = pbkdf2Sync(passphrase, binary('salt'), iterations, 32, 'sha256');
  const check = createHmac('sha256', key).update('key check').digest().subarray(0, 16);
  if (!check.equals(binary('keyCheck'))) throw new Error('Passphrase does not match this backup.');

  const sealed = binary('ciphertext');
  const cipher = createDecipheriv('aes-256-gcm', key, binary('iv'));
  cipher.setAAD(Buffer.from(JSON.stringify([version, salt, iterations, generation])));
  cipher.setAuthTag(sealed.subarray(-16));
  return gunzipSync(Buffer.concat([cipher.update(sealed.subarray(0, -16)), cipher.final()]));
}

try {
  const passphrase = process.env.SECURE_NOTES_PASSPHRASE;
  if (!passphrase) throw new Error('Set SECURE_NOTES_PASSPHRASE.');
  const file = JSON.parse(Buffer.concat(await process.stdin.toArray()));
  process.stdout.write(decrypt(file, passphrase));
} catch (error) {
  console.error(`Could not decrypt: ${error.message}`);
  process.exitCode = 1;
}
