import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { dayOf } from '../../core/dates/day';
import { FILE_TYPES, writeFile, type ExportFormat } from '../../core/transfer/write-file';
import { markBackedUp } from '../../state/backup';
import { useServices } from '../../state/services';
import { useTheme } from '../../ui/theme';
import { useJob, type Running } from './job';

export type ExportRequest = { readonly ids?: readonly string[] } & (
  | { readonly format: 'json' | 'csv' }
  | { readonly format: 'encrypted'; readonly passphrase: string }
);

export interface Exported {
  readonly name: string;
  readonly format: ExportFormat;
}

interface ExportFlow {
  readonly running: Running | undefined;
  readonly outcome: Exported | 'failed' | undefined;
  readonly start: (request: ExportRequest) => void;
  readonly restart: () => void;
}

export function useExportFlow(): ExportFlow {
  const services = useServices();
  const { vault, files, clock, cryptography } = services;
  const { language } = useTheme();
  const [running, run] = useJob();
  const [outcome, setOutcome] = useState<ExportFlow['outcome']>();
  const restart = (): void => setOutcome(undefined);

  const start = (request: ExportRequest): void => {
    restart();
    run(
      t`Preparing the file…`,
      async ({ onProgress, isCancelled }) => {
        const { format, ids } = request;
        await vault.loadAll();
        const parts = { clock, cryptography, language, onProgress };
        const bytes = await writeFile(vault.docs(), { ...parts, ...request });
        if (isCancelled()) return;
        const { extension, mimeType } = FILE_TYPES[format];
        const name = `secure-notes-${ids ? 'selected-' : ''}${dayOf(clock.now())}.${extension}`;
        await files.share({ name, mimeType, bytes });
        // The file is out even if its date cannot be remembered.
        if (!ids && format !== 'csv') await markBackedUp(services).catch(() => undefined);
        setOutcome({ name, format });
      },
      { onFailure: () => setOutcome('failed') },
    );
  };
  return { running, outcome, start, restart };
}
