import { startTransition, useState } from 'react';
import { listKnownWorkouts, type KnownWorkout } from '../../db/knownWorkouts';
import { createCheckpoint } from '../../services/files/checkpoint';
import { FileError } from '../../services/files/FileError';
import {
  importFiles,
  readFiles,
  type FileResult,
  type ReadFiles,
} from '../../services/files/import/importFiles';
import {
  planImport,
  type AnsweredFile,
  type FileAnswers,
  type FilePlan,
} from '../../services/files/import/importPlan';
import { useStores } from '../../stores/StoresContext';
import { useFileTask } from '../shared/fileTasks/useFileTask';

/** `answers`, `plans` and `results` have an element for each of `readable`. */
export interface Selection extends ReadFiles {
  stored: KnownWorkout[];
  answers: FileAnswers[];
  plans: FilePlan[];
  results: FileResult[] | null;
}

interface ImportFlow {
  selection: Selection | null;
  activity: { name: 'reading' | 'importing'; progress: number } | null;
  /** Why the last step failed as a whole; null if it did not. */
  failure: unknown;
  chooseFiles(): Promise<void>;
  answerQuestion(fileIndex: number, changes: FileAnswers): Promise<void>;
  confirmImport(): Promise<void>;
  cancel(): void;
}

function listAnsweredFiles({ readable }: ReadFiles, answers: FileAnswers[]): AnsweredFile[] {
  return readable.map(({ parsed }, index) => ({ parsed, answers: answers[index] }));
}

export function useImport(): ImportFlow {
  const { services, database, settings } = useStores();
  const { clock, fileAccess } = services;
  const task = useFileTask();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [activityName, setActivityName] = useState<'reading' | 'importing' | null>(null);
  const [failure, setFailure] = useState<unknown>(null);

  /** As a transition, the screen that replaces the progress card renders in short tasks. */
  function finishActivity(error: unknown): void {
    startTransition(() => {
      setFailure(error);
      setActivityName(null);
    });
  }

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
      const answers = read.readable.map(() => ({}));
      const files = listAnsweredFiles(read, answers);
      const plans = await planImport(files, stored, { clock, checkpoint });
      await checkpoint(1);
      setSelection({ ...read, stored, answers, plans, results: null });
    });
    finishActivity(outcome.status === 'failed' ? outcome.error : null);
  }

  async function confirmImport(): Promise<void> {
    const files = selection ? listAnsweredFiles(selection, selection.answers) : [];
    setActivityName('importing');
    const outcome = await task.run(async checkpoint => {
      const results = await importFiles(files, { database, clock, checkpoint });
      const plans = results.map(result => result.plan);
      setSelection(current => current && { ...current, plans, results });
    });
    finishActivity(outcome.status === 'failed' ? outcome.error : null);
  }

  async function answerQuestion(fileIndex: number, changes: FileAnswers): Promise<void> {
    if (selection === null) {
      return;
    }
    const answers = selection.answers.map((previous, index) =>
      index === fileIndex
        ? { ...previous, ...changes, matches: { ...previous.matches, ...changes.matches } }
        : previous,
    );
    setSelection({ ...selection, answers });
    const context = { clock, checkpoint: createCheckpoint(clock) };
    const plans = await planImport(
      listAnsweredFiles(selection, answers),
      selection.stored,
      context,
    );
    // A later answer, or the import itself, supersedes these plans.
    setSelection(current =>
      current?.answers === answers && current.results === null ? { ...current, plans } : current,
    );
  }

  return {
    selection,
    activity: activityName && { name: activityName, progress: task.progress ?? 1 },
    failure,
    chooseFiles,
    answerQuestion,
    confirmImport,
    cancel: task.cancel,
  };
}
