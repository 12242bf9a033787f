import type { ComponentType } from 'react';

import type { KeyValueStore } from '../storage/keyValueStore';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Receives null when the user cancels. */
  onClose: (value: Date | null) => void;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface FileService {
  /** Writes `file` to a directory that the user picks. Resolves to false when the user cancels. */
  saveFile(file: TextFile): Promise<boolean>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

/** Everything that differs by environment. Each entry point builds one and passes it to `createApp`. */
export interface Services {
  storage: KeyValueStore;
  secureStorage: KeyValueStore;
  files: FileService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Resolves to a lowercase hex digest. */
  computeSha256(text: string): Promise<string>;
  generateSalt(): Promise<string>;
  generateId(): string;
  /** Wall-clock milliseconds since the Unix epoch. */
  getTimestamp(): number;
  /** Milliseconds from a clock that the user cannot set. It can pause while the device sleeps. */
  getMonotonicTime(): number;
  playHaptic(type: 'success' | 'error'): void;
  /** Consumes the system Back action until the returned function is called. The newest listener wins. */
  interceptBack(listener: () => void): () => void;
}
