import type { ReactNode } from 'react';

import { WEEKDAY_NAMES } from '../../constants/labels';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

/** The props of a control that selects one of several options. */
export interface SingleChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function createOptions<Value extends string>(
  labels: Record<Value, string>
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export const WEEKDAY_OPTIONS: Option<number>[] = WEEKDAY_NAMES.map((label, value) => ({
  value,
  label,
}));
