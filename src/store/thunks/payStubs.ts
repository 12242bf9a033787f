import { upsertRecord } from '../../engine/collections';
import type { PayStub } from '../../engine/records';
import type { AppThunk } from '../store';
import { createQueuedThunk } from './queuedThunk';

export function savePayStub(payStub: PayStub): AppThunk {
  return createQueuedThunk(({ getData, writeCollection }) =>
    writeCollection('payStubs', upsertRecord(getData().payStubs, payStub))
  );
}

export function deletePayStub(payStubId: string): AppThunk {
  return createQueuedThunk(({ getData, writeCollection }) => {
    const remainingStubs = getData().payStubs.filter(({ id }) => id !== payStubId);
    return writeCollection('payStubs', remainingStubs);
  });
}
