import { useMemo, useState } from 'react';
import { listKnownWorkouts, type KnownWorkout } from '../../db/knownWorkouts';
import { FileError } from '../../services/files/FileError';
import {
  importFiles,
  readFiles,
  type FileResult,
  type ReadFiles,
} from '../../services/files/import/importFiles';
import {
  planImport,
  type FileAnswers,
  type FilePlan,
} from '../../services/files/import/importPlan';
import { useStores } from '../../stores/StoresContext';
import { useFileTask } from '../data/useFileTask';

/** `answers` and `results` have an element for each of `readable`. */
export interface Selection extends ReadFiles {
  stored: KnownWorkout[];
  answers: FileAnswers[];
  results: FileResult[] | null;
}

export interface ImportFlow {
  selection: Selection | null;
  plans: FilePlan[];
  activity: { name: 'reading' | 'importing'; progress: number } | null;
  /** Why the last step failed as a whole; null if it did not. */
  failure: unknown;
  chooseFiles(): Promise<void>;
  answerQuestion(fileIndex: number, changes: FileAnswers): void;
  confirmImport(): Promise<void>;
  cancel(): void;
}

export function useImport(): ImportFlow {
  const { services, database, settings } = useStores();
  const { clock, fileAccess } = services;
  const task = useFileTask();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [activityName, setActivityName] = useState<'reading' | 'importing' | null>(null);
  const [failure, setFailure] = useState<unknown>(null);

  const files = useMemo(
    () =>
      selection?.readable.map(({ parsed }, index) => ({
        parsed,
        answers: selection.answers[index],
      })) ?? [],
    [selection],
  );
  const plans = useMemo(
    () =>
      selection?.results?.map(result => result.plan) ??
      planImport(files, selection?.stored ?? [], clock),
    [files, selection, clock],
  );

  async function chooseFiles(): Promise<void> {
    const outcome = await task.run(async checkpoint => {
      const picked = await fileAccess.pickFiles({ allowMultiple: true }).catch(error => {
        throw new FileError('unreadable', String(error));
      });
      if (picked.length === 0) {
        return;
      }
      setActivityName('reading');
      const read = await readFiles(picked, { clock, checkpoint, zones: settings.getState() });
      const stored = await listKnownWorkouts(database);
      await checkpoint(1);
      setSelection({ ...read, stored, answers: read.readable.map(() => ({})), results: null });
    });
    setFailure(outcome.status === 'failed' ? outcome.error : null);
    setActivityName(null);
  }

  async function confirmImport(): Promise<void> {
    setActivityName('importing');
    const outcome = await task.run(async checkpoint => {
      const results = await importFiles(files, { database, clock, checkpoint });
      setSelection(current => current && { ...current, results });
    });
    setFailure(outcome.status === 'failed' ? outcome.error : null);
    setActivityName(null);
  }

  function answerQuestion(fileIndex: number, changes: FileAnswers): void {
    setSelection(
      current =>
        current && {
          ...current,
          answers: current.answers.map((answers, index) =>
            index === fileIndex
              ? { ...answers, ...changes, matches: { ...answers.matches, ...changes.matches } }
              : answers,
          ),
        },
    );
  }

  return {
    selection,
    plans,
    activity: activityName && { name: activityName, progress: task.progress ?? 0 },
    failure,
    chooseFiles,
    answerQuestion,
    confirmImport,
    cancel: task.cancel,
  };
}
