import { format } from 'date-fns/format';

/** Includes the time to the second, because iOS refuses to create a file that already exists. */
export function createFileName(subject: string, timestamp: number, extension: string): string {
  return `shiftworth-${subject}-${format(timestamp, 'yyyy-MM-dd-HHmmss')}.${extension}`;
}
