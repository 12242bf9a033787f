import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileService, PickedFile, TextFile } from './types';

/** The codes with which `pickDirectoryAsync` rejects on cancel: iOS, then Android. */
const CANCEL_ERROR_CODES: readonly unknown[] = [
  'ERR_FILE_PICKING_CANCELLED',
  'ERR_PICKER_CANCELLED',
];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCEL_ERROR_CODES.includes((error as { code?: unknown }).code)) return null;
    throw error;
  }
}

async function saveFile({ name, mimeType, text }: TextFile): Promise<boolean> {
  const directory = await pickDirectory();
  if (!directory) return false;
  const file = directory.createFile(name, mimeType);
  try {
    file.write(text);
  } catch (error) {
    // An incomplete file would have the name of a valid backup.
    file.delete();
    throw error;
  }
  return true;
}

async function pickFile(): Promise<PickedFile | null> {
  // No MIME filter: Android providers report JSON files under several types.
  const { canceled, result: file } = await File.pickFileAsync({ multipleFiles: false });
  if (canceled) return null;
  return {
    byteCount: file.size,
    readText: () => file.text(),
    releaseFile: () => {
      // iOS picks a copy inside the app's sandbox. On Android, the file is the user's original.
      if (Platform.OS === 'ios') file.delete();
    },
  };
}

export const deviceFiles: FileService = { saveFile, pickFile };
