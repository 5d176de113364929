import { collectFileContent, createPickedFile } from '../../dev/node/memoryFiles';
import type { FileAccess } from '../../src/services/platform/FileAccess';

interface FakeFileAccess extends FileAccess {
  /** The content of each shared file, by name. */
  sharedFiles: Map<string, string>;
}

/** Its picker returns `pickedContents`, given by file name. */
export function createFakeFileAccess(
  pickedContents: Record<string, string | Uint8Array> = {},
): FakeFileAccess {
  const sharedFiles = new Map<string, string>();
  return {
    sharedFiles,
    pickFiles: async () =>
      Object.entries(pickedContents).map(([name, content]) => createPickedFile(name, content)),
    shareFile: async file => {
      sharedFiles.set(file.name, (await collectFileContent(file)).toString());
      return 'shared';
    },
    shareText: async () => 'shared',
  };
}
