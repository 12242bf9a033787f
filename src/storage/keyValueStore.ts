export interface KeyValueStore {
  /** Resolves to null for a missing key. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
