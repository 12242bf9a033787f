import { EMPTY_APP_DATA, type AppData, type LockType } from './appData';
import { decodeCollection, encodeCollection } from './collectionCodecs';
import { assertNotNewerVersion } from './errors';
import { isObject, parseJson } from './guards';
import type { CollectionKey } from './keys';
import { isIsoDate, type IsoDate } from '../engine/dates';

const BACKUP_FORMAT = 'shiftworth-backup';
const BACKUP_VERSION = 1;

/** Four times the largest backup, which leaves room for a file that an editor has indented. */
export const MAX_BACKUP_FILE_BYTES = 8_000_000;

export interface Backup {
  date: IsoDate;
  /** Of `settings`, only `weekStart` and `activeShift` are serialized. */
  data: AppData;
}

type BackupDefect = 'empty' | 'foreign' | 'malformed' | CollectionKey;

export class InvalidBackupError extends Error {
  readonly defect: BackupDefect;

  /** A `CollectionKey` as `defect` names the collection that holds an invalid record. */
  constructor(defect: BackupDefect) {
    super(`Backup failed validation with defect "${defect}"`);
    this.defect = defect;
  }
}

export function serializeBackup({ date, data }: Backup): string {
  const { weekStart, activeShift } = data.settings;
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    date,
    jobs: encodeCollection('jobs', data.jobs),
    shifts: encodeCollection('shifts', data.shifts),
    payStubs: encodeCollection('payStubs', data.payStubs),
    taxProfile: encodeCollection('taxProfile', data.taxProfile),
    settings: { weekStart, activeShift },
  });
}

function decodeIntactCollection<Key extends CollectionKey>(key: Key, data: unknown): AppData[Key] {
  const { value, isIntact } = decodeCollection(key, data);
  if (!isIntact) throw new InvalidBackupError(key);
  return value;
}

/** Throws `InvalidBackupError` or `NewerVersionError` unless the whole file is valid. */
export function parseBackup(fileText: string): Backup {
  const text = fileText.trim();
  if (text === '') throw new InvalidBackupError('empty');
  const file = parseJson(text);
  if (!isObject(file) || file.format !== BACKUP_FORMAT) {
    throw new InvalidBackupError(text.includes(BACKUP_FORMAT) ? 'malformed' : 'foreign');
  }
  const { version, date, settings } = file;
  assertNotNewerVersion('backup', version, BACKUP_VERSION);
  if (version !== BACKUP_VERSION || !isIsoDate(date) || !isObject(settings)) {
    throw new InvalidBackupError('malformed');
  }
  const { weekStart, activeShift } = settings;
  return {
    date,
    data: {
      jobs: decodeIntactCollection('jobs', file.jobs),
      shifts: decodeIntactCollection('shifts', file.shifts),
      payStubs: decodeIntactCollection('payStubs', file.payStubs),
      taxProfile: decodeIntactCollection('taxProfile', file.taxProfile),
      settings: decodeIntactCollection('settings', {
        ...EMPTY_APP_DATA.settings,
        weekStart,
        activeShift,
      }),
    },
  };
}

/** Returns the data that results from restoring `backup` on a device with the given `lockType`. */
export function getRestoredData({ date, data }: Backup, lockType: LockType): AppData {
  return {
    ...data,
    settings: { ...data.settings, lockType, onboarded: true, lastBackupDate: date },
  };
}
