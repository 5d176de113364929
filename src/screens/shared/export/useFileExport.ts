import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components';
import type { Checkpoint } from '../../../services/files/checkpoint';
import type { OutgoingFile } from '../../../services/platform/FileAccess';
import { useStores } from '../../../stores/StoresContext';
import { useFileTask } from '../fileTasks/useFileTask';

interface FileExport {
  progress: number | null;
  hasFailed: boolean;
  /** Writes the file and opens the share sheet. Resolves to false if that failed or was cancelled. */
  shareFile(createFile: (checkpoint: Checkpoint) => Promise<OutgoingFile>): Promise<boolean>;
  /** Cancels a running export and clears a failure. */
  reset(): void;
}

export function useFileExport(): FileExport {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { fileAccess } = useStores().services;
  const task = useFileTask();
  const [hasFailed, setHasFailed] = useState(false);

  return {
    progress: task.progress,
    hasFailed,
    shareFile: async createFile => {
      setHasFailed(false);
      const outcome = await task.run(async checkpoint =>
        fileAccess.shareFile(await createFile(checkpoint)),
      );
      setHasFailed(outcome.status === 'failed');
      if (outcome.status !== 'done') {
        return false;
      }
      if (outcome.result === 'shared') {
        showToast(t('files.export.done'), 'success');
      }
      return outcome.result !== 'cancelled';
    },
    reset: () => {
      task.cancel();
      setHasFailed(false);
    },
  };
}
