import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import type {
  FileAccess,
  OutgoingFile,
  PickedFile,
  ShareResult,
} from '../services/platform/FileAccess';

// A file here can be in use after the call that made it: the app reads a picked file later, and
// the target of a share reads it after the sheet has closed. So the next launch removes them.
const TRANSFER_DIRECTORY = `${CachesDirectoryPath}/transfer`;
/** The name of a picked file is not trusted as a path. */
const COPY_NAME = 'picked';

async function removeEarlierTransfers(): Promise<void> {
  if (await exists(TRANSFER_DIRECTORY)) {
    await unlink(TRANSFER_DIRECTORY);
  }
}

async function createTransferDirectory(): Promise<string> {
  const directory = `${TRANSFER_DIRECTORY}/${createUuid()}`;
  await mkdir(directory);
  return directory;
}

async function pickDocuments(allowMultiSelection: boolean): Promise<DocumentPickerResponse[]> {
  try {
    // Providers report no consistent type for TCX and FIT, so a filter would hide them.
    return await pick({ mode: 'import', type: [types.allFiles], allowMultiSelection });
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}

/** A provider's URI can expire and may not support seeking, so the app reads a local copy. */
async function copyDocument(document: DocumentPickerResponse): Promise<PickedFile> {
  const name = document.name ?? COPY_NAME;
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy ${name}: ${copy.copyError}`);
  }
  // The picker puts each copy in a new directory of its own.
  const copyPath = decodeURIComponent(copy.localUri.replace('file://', ''));
  const path = `${await createTransferDirectory()}/${COPY_NAME}`;
  await moveFile(copyPath, path);
  await unlink(copyPath.slice(0, copyPath.lastIndexOf('/')));

  const { size: sizeBytes } = await stat(path);
  return {
    name,
    sizeBytes,
    readBytes: async (position, length) => {
      // Android rejects a read at the end of the file, and iOS reads everything for length 0.
      const byteCount = Math.min(length, sizeBytes - position);
      return byteCount > 0
        ? toByteArray(await read(path, byteCount, position, 'base64'))
        : new Uint8Array(0);
    },
  };
}

async function writeOutgoingFile(file: OutgoingFile, path: string): Promise<void> {
  await writeFile(path, '');
  try {
    await file.write(chunk => {
      const bytes = typeof chunk === 'string' ? new TextEncoder().encode(chunk) : chunk;
      return appendFile(path, fromByteArray(bytes), 'base64');
    });
  } catch (error) {
    await unlink(path);
    throw error;
  }
}

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const result = await Share.open({ ...options, failOnCancel: false });
  if (result.success) {
    return 'shared';
  }
  // Android reports a completed share like a dismissal, unless the receiving app sets a result.
  return Platform.OS === 'android' ? 'unknown' : 'cancelled';
}

export function createFileAccess(): FileAccess {
  const cleanup = removeEarlierTransfers().catch(error =>
    console.warn(`Cannot remove ${TRANSFER_DIRECTORY}`, error),
  );
  return {
    pickFiles: async ({ allowMultiple }) => {
      await cleanup;
      const files: PickedFile[] = [];
      for (const document of await pickDocuments(allowMultiple)) {
        files.push(await copyDocument(document));
      }
      return files;
    },
    shareFile: async file => {
      await cleanup;
      const directory = await createTransferDirectory();
      const fileName = file.name.replaceAll('/', '-');
      await writeOutgoingFile(file, `${directory}/${fileName}`);
      const url = `file://${encodeURI(directory)}/${encodeURIComponent(fileName)}`;
      return openShareSheet({ url, type: file.mimeType });
    },
    shareText: text => openShareSheet({ message: text }),
  };
}
