import { formatCount } from './numberFormat';
import { joinDetails } from './text';
import type { AppData } from '../storage/appData';

export function summarizeData({ jobs, shifts, payStubs, settings }: AppData): string {
  return joinDetails(
    formatCount(jobs.length, 'job'),
    formatCount(shifts.length, 'shift'),
    payStubs.length > 0 && formatCount(payStubs.length, 'pay stub'),
    settings.activeShift && '1 running shift'
  );
}
