import { useAppNavigation } from './useAppNavigation';
import type { PayPeriod } from '../engine/payPeriod';

/** Returns a function that opens Period Detail on the calculation that produced `period`. */
export function useOpenPeriod(): (period: PayPeriod) => void {
  const navigation = useAppNavigation();
  return ({ jobId, start, includesPlanned }) =>
    navigation.navigate('PeriodDetail', { jobId, date: start, includesPlanned });
}
