import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileService, PickedDirectory, PickedFile, TextFile } from './types';

/** The codes with which `pickDirectoryAsync` rejects on cancel: iOS, then Android. */
const CANCEL_ERROR_CODES: readonly unknown[] = [
  'ERR_FILE_PICKING_CANCELLED',
  'ERR_PICKER_CANCELLED',
];

function writeNewFile(directory: Directory, { name, mimeType, text }: TextFile): void {
  const file = directory.createFile(name, mimeType);
  try {
    file.write(text);
  } catch (error) {
    // An incomplete file would have the name of a valid backup.
    file.delete();
    throw error;
  }
}

async function pickDirectory(): Promise<PickedDirectory | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return { writeFile: (file) => writeNewFile(directory, file) };
  } catch (error) {
    if (CANCEL_ERROR_CODES.includes((error as { code?: unknown }).code)) return null;
    throw error;
  }
}

function deleteTemporaryCopy(file: File): void {
  // iOS picks a copy inside the app's sandbox. On Android, the file is the user's original.
  if (Platform.OS !== 'ios') return;
  try {
    file.delete();
  } catch {
    // A failed cleanup must not refuse a valid backup.
  }
}

async function pickFile(): Promise<PickedFile | null> {
  // No MIME filter: Android providers report JSON files under several types.
  const { canceled, result: file } = await File.pickFileAsync({ multipleFiles: false });
  if (canceled) return null;
  return {
    byteCount: file.size,
    readText: () => file.text(),
    releaseFile: () => deleteTemporaryCopy(file),
  };
}

export const deviceFiles: FileService = { pickDirectory, pickFile };
