const BASE64_URL_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

/** 48 random bits. IDs are short because they take a large share of the `shifts` size limit. */
export const ID_LENGTH = 8;

/** 144 random bits. */
export const SALT_LENGTH = 24;

/** Returns one character, which carries 6 random bits, for each byte. */
export function convertToRandomText(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => BASE64_URL_ALPHABET[byte % 64]).join('');
}
