import type { FileAccess, PickedFile } from '../../../src/services/platform/FileAccess';
import type { DeviceLog } from '../PreviewApi';

function wrapFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async (position, length) =>
      new Uint8Array(await file.slice(position, position + length).arrayBuffer()),
  };
}

/** Picks with a file input, shares a file as a download and a text through the clipboard. */
export function createBrowserFileAccess(log: DeviceLog): FileAccess {
  return {
    pickFiles: ({ allowMultiple }) =>
      new Promise(resolve => {
        const input = document.createElement('input');
        input.type = 'file';
        input.multiple = allowMultiple;
        input.onchange = () => resolve([...(input.files ?? [])].map(wrapFile));
        input.oncancel = () => resolve([]);
        input.click();
      }),
    shareFile: async file => {
      const parts: BlobPart[] = [];
      await file.write(async chunk => {
        parts.push(typeof chunk === 'string' ? chunk : chunk.slice());
      });
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(parts, { type: file.mimeType }));
      link.download = file.name;
      link.click();
      return 'shared';
    },
    shareText: async text => {
      log.sharedTexts.push(text);
      await navigator.clipboard.writeText(text).catch(console.warn);
      return 'shared';
    },
  };
}
