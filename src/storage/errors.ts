export class NewerVersionError extends Error {
  constructor(source: string, version: number, supportedVersion: number) {
    super(`${source} has version ${version}; the newest supported version is ${supportedVersion}`);
  }
}

export class ValueTooLargeError extends Error {
  constructor(source: string, byteCount: number, maxByteCount: number) {
    super(`${source} is ${byteCount} bytes; the limit is ${maxByteCount} bytes`);
  }
}

export function assertNotNewerVersion(
  source: string,
  version: unknown,
  supportedVersion: number
): void {
  if (typeof version === 'number' && version > supportedVersion) {
    throw new NewerVersionError(source, version, supportedVersion);
  }
}

export function assertByteLimit(source: string, byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) throw new ValueTooLargeError(source, byteCount, maxByteCount);
}
