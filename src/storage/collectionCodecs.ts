import { EMPTY_APP_DATA, type AppData, type Settings } from './appData';
import { isObject } from './guards';
import type { CollectionKey } from './keys';
import {
  decodeJob,
  decodePayStub,
  decodeShift,
  decodeTaxProfile,
  SETTINGS_GUARDS,
} from './recordDecoders';
import { getChangedFields } from '../engine/collections';
import {
  DEFAULT_SHIFT_PAY,
  OPTIONAL_JOB_DEFAULTS,
  OPTIONAL_TAX_DEFAULTS,
} from '../engine/defaults';
import type { Shift, TaxProfile } from '../engine/records';
import { compareShifts } from '../engine/shifts';
import { type Versioned } from '../engine/versions';

export interface DecodeResult<Value> {
  /** The valid part of the input. */
  value: Value;
  /** False when anything was dropped. */
  isIntact: boolean;
}

interface CollectionCodec<Value> {
  encode(value: Value): unknown;
  decode(data: unknown): DecodeResult<Value>;
}

const OPTIONAL_SETTINGS_DEFAULTS: Partial<Settings> = { activeShift: null, lastBackupDate: null };

/** Shifts stay in this form in memory, so neither launch nor a save has to convert all of them. */
export function omitDefaultShiftPay(shift: Shift): Shift {
  return getChangedFields<Shift>(DEFAULT_SHIFT_PAY, shift) as Shift;
}

function omitDefaultTerms(
  { previousVersions, ...fields }: Versioned<object>,
  defaults: object
): object {
  const storedFields = getChangedFields(defaults, fields);
  if (previousVersions.length === 0) return storedFields;
  return {
    ...storedFields,
    previousVersions: previousVersions.map((version) => getChangedFields(defaults, version)),
  };
}

function decodeRecords<StoredRecord extends { id: string }>(
  data: unknown,
  decodeRecord: (value: unknown) => StoredRecord | null
): DecodeResult<StoredRecord[]> {
  if (!Array.isArray(data)) return { value: [], isIntact: false };
  const recordsById = new Map<string, StoredRecord>();
  for (const value of data) {
    const record = decodeRecord(value);
    if (record) recordsById.set(record.id, record);
  }
  return { value: [...recordsById.values()], isIntact: recordsById.size === data.length };
}

function decodeSortedShifts(data: unknown): DecodeResult<Shift[]> {
  const { value, isIntact } = decodeRecords(data, decodeShift);
  return { value: value.sort(compareShifts), isIntact };
}

function decodeStoredTaxProfile(data: unknown): DecodeResult<TaxProfile> {
  const taxProfile = decodeTaxProfile(data);
  return { value: taxProfile ?? EMPTY_APP_DATA.taxProfile, isIntact: taxProfile !== null };
}

/** Keeps each valid field, so that one invalid field cannot discard `lockType`. */
function decodeSettings(data: unknown): DecodeResult<Settings> {
  const source: Record<string, unknown> = {
    ...OPTIONAL_SETTINGS_DEFAULTS,
    ...(isObject(data) && data),
  };
  const guards = Object.entries(SETTINGS_GUARDS);
  const validEntries = guards
    .filter(([field, isValid]) => isValid(source[field]))
    .map(([field]) => [field, source[field]]);
  return {
    value: { ...EMPTY_APP_DATA.settings, ...Object.fromEntries(validEntries) },
    isIntact: validEntries.length === guards.length,
  };
}

const CODECS: { [Key in CollectionKey]: CollectionCodec<AppData[Key]> } = {
  jobs: {
    encode: (jobs) => jobs.map((job) => omitDefaultTerms(job, OPTIONAL_JOB_DEFAULTS)),
    decode: (data) => decodeRecords(data, decodeJob),
  },
  shifts: { encode: (shifts) => shifts, decode: decodeSortedShifts },
  payStubs: {
    encode: (payStubs) => payStubs,
    decode: (data) => decodeRecords(data, decodePayStub),
  },
  taxProfile: {
    encode: (taxProfile) => omitDefaultTerms(taxProfile, OPTIONAL_TAX_DEFAULTS),
    decode: decodeStoredTaxProfile,
  },
  settings: {
    encode: (settings) => getChangedFields(OPTIONAL_SETTINGS_DEFAULTS, settings),
    decode: decodeSettings,
  },
};

export function encodeCollection<Key extends CollectionKey>(
  key: Key,
  value: AppData[Key]
): unknown {
  return CODECS[key].encode(value);
}

export function decodeCollection<Key extends CollectionKey>(
  key: Key,
  data: unknown
): DecodeResult<AppData[Key]> {
  return CODECS[key].decode(data);
}
