import type { FileService, PickedFile, TextFile } from '../../src/services/types';

function downloadFile({ name, mimeType, text }: TextFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.item(0);
      resolve(
        file
          ? { byteCount: file.size, readText: () => file.text(), releaseFile: () => undefined }
          : null
      );
    });
    input.click();
  });
}

/** Saves by download and picks with a file input. */
export const browserFiles: FileService = {
  pickDirectory: async () => ({ writeFile: downloadFile }),
  pickFile,
};
