import { createHash, randomUUID } from 'node:crypto';

import { createMemoryStore } from './memoryStore';

export const TEST_PIN = '1234';

export function computeSha256(text) {
  return createHash('sha256').update(text).digest('hex');
}

export function createLockRecord(overrides = {}) {
  const secretHash = computeSha256(`test-salt${TEST_PIN}`);
  return {
    lockType: 'pin',
    secretHash,
    secretSalt: 'test-salt',
    failedAttempts: 0,
    lockedUntil: null,
    ...overrides,
  };
}

/**
 * `data` maps collection keys to stored data, and `rawValues` maps keys to exact text. The fake file
 * service appends to `files.savedFiles` and picks `files.pickedText`.
 */
export function createFakeServices({ data = {}, rawValues = {}, lockRecord } = {}) {
  const entries = Object.entries(data).map(([key, value]) => [
    key,
    JSON.stringify({ version: 1, data: value }),
  ]);
  const files = {
    savedFiles: [],
    pickedText: null,
    pickDirectory: async () => ({ writeFile: (file) => files.savedFiles.push(file) }),
    pickFile: async () => {
      const text = files.pickedText;
      return text === null
        ? null
        : { byteCount: text.length, readText: async () => text, releaseFile: jest.fn() };
    },
  };
  return {
    storage: createMemoryStore({ ...Object.fromEntries(entries), ...rawValues }),
    secureStorage: createMemoryStore(lockRecord && { lock: JSON.stringify(lockRecord) }),
    files,
    computeSha256: async (text) => computeSha256(text),
    generateSalt: async () => randomUUID(),
    generateId: () => randomUUID(),
    getTimestamp: () => Date.now(),
    getMonotonicTime: () => performance.now(),
    screenReader: { announceMessage: jest.fn(), moveFocus: jest.fn() },
    playHaptic: jest.fn(),
  };
}

export function readStoredData(services, key) {
  return JSON.parse(services.storage.values.get(key)).data;
}

/** Makes every later call of `service[methodName]` reject, until the returned spy is restored. */
export function rejectCalls(service, methodName) {
  return jest
    .spyOn(service, methodName)
    .mockRejectedValue(new Error(`The test rejects ${methodName}`));
}
