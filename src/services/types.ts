import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { KeyValueStore } from '../storage/keyValueStore';

export interface DateTimePickerProps {
  /** A date is exchanged as local noon. A time is exchanged as the UTC fields of a `Date`. */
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
  /** Deletes any temporary copy that the picker made. */
  releaseFile(): void;
}

export interface PickedDirectory {
  writeFile(file: TextFile): void;
}

/** Both functions resolve to null when the user cancels. */
export interface FileService {
  pickDirectory(): Promise<PickedDirectory | null>;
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
  screenReader: { announceMessage(message: string): void; moveFocus(view: View): void };
  playHaptic(type: 'success' | 'error'): void;
  /** Consumes the system Back action until the returned function is called. Only the newest listener runs. */
  interceptBack(listener: () => void): () => void;
}
