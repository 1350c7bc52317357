import type { Cipher } from '../core/ports';
import type { Shelved } from '../core/vault/ports';
import { Vault } from '../core/vault/vault';
import { clipboard } from '../platform/clipboard';
import { clock } from '../platform/clock';
import { cryptography } from '../platform/cryptography';
import { files } from '../platform/files';
import { foreground } from '../platform/foreground';
import { haptics } from '../platform/haptics';
import { storage } from '../platform/storage';
import { textSharing } from '../platform/text-sharing';
import { Drafts } from '../state/drafts';
import type { Services } from '../state/services';
import { VaultView } from '../state/view';
import { toastCopy } from '../ui/toast';
import { stopSync } from './SyncWiring';

export async function openServices(
  shelved: Shelved<unknown>,
  unlocked?: Cipher,
): Promise<Services> {
  const installId = await storage.installId();
  const parts = { installId, ...(await storage.shelf.open(shelved, unlocked)) };
  const vault = await Vault.open({ ...parts, clock, random: cryptography }).catch(
    async (error: unknown) => {
      await parts.database.close();
      throw error;
    },
  );
  return {
    vault,
    view: new VaultView(vault, foreground),
    drafts: await Drafts.open(vault),
    secrets: storage.secrets(vault.device),
    clock,
    cryptography,
    clipboard,
    haptics,
    textSharing,
    files,
    foreground,
    reportCopy: toastCopy,
  };
}

export async function closeServices(services: Services): Promise<void> {
  const { vault, view, drafts } = services;
  await stopSync(services);
  view.stop();
  await drafts.flush();
  await vault.close();
}
