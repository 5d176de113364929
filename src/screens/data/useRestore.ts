import { useState } from 'react';
import type { RestoreCounts } from '../../services/files/backup/planRestore';
import {
  inspectBackup,
  restoreBackup,
  type InspectedBackup,
} from '../../services/files/backup/restoreBackup';
import { FileError } from '../../services/files/FileError';
import { useStores } from '../../stores/StoresContext';
import { useFileTask } from '../shared/fileTasks/useFileTask';

type RestoreState =
  | { phase: 'idle' | 'checking' | 'restoring' }
  | { phase: 'refused'; error: unknown }
  | { phase: 'preview' | 'incomplete'; backup: InspectedBackup }
  | { phase: 'done'; counts: RestoreCounts };

export interface Restore {
  state: RestoreState;
  progress: number;
  chooseBackup(): Promise<void>;
  confirmRestore(backup: InspectedBackup, includesPreferences: boolean): Promise<void>;
  /** Cancels the running step, or else ends the flow. */
  dismiss(): void;
}

export function useRestore(): Restore {
  const { services, database, settings, layouts } = useStores();
  const task = useFileTask();
  const [state, setState] = useState<RestoreState>({ phase: 'idle' });

  async function chooseBackup(): Promise<void> {
    const outcome = await task.run(async checkpoint => {
      const [file] = await services.fileAccess.pickFiles({ allowMultiple: false }).catch(error => {
        throw new FileError('unreadable', String(error));
      });
      if (file === undefined) {
        return null;
      }
      setState({ phase: 'checking' });
      return inspectBackup(file, database, checkpoint);
    });
    if (outcome.status === 'failed') {
      setState({ phase: 'refused', error: outcome.error });
    } else if (outcome.status === 'done' && outcome.result !== null) {
      setState({ phase: 'preview', backup: outcome.result });
    } else {
      setState({ phase: 'idle' });
    }
  }

  async function confirmRestore(
    backup: InspectedBackup,
    includesPreferences: boolean,
  ): Promise<void> {
    setState({ phase: 'restoring' });
    const outcome = await task.run(async checkpoint => {
      const counts = await restoreBackup(backup, database, checkpoint);
      if (includesPreferences) {
        await layouts.replaceLayouts(backup.header.layouts);
        await settings.update(backup.header.settings);
      }
      return counts;
    });
    setState(
      outcome.status === 'done'
        ? { phase: 'done', counts: outcome.result }
        : { phase: 'incomplete', backup },
    );
  }

  return {
    state,
    progress: task.progress ?? 0,
    chooseBackup,
    confirmRestore,
    dismiss: () => (task.progress === null ? setState({ phase: 'idle' }) : task.cancel()),
  };
}
