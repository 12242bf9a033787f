import type { ColorScheme } from './theme';
import type { DeductionType } from '../engine/deductions';

export interface ColorPair {
  solid: string;
  container: string;
}

type JobColor = { name: string } & Record<ColorScheme, ColorPair>;

/** `job.color` stores `light.solid`. */
export const JOB_COLORS: readonly JobColor[] = [
  {
    name: 'Teal',
    light: { solid: '#0F766E', container: '#D9F4F0' },
    dark: { solid: '#5EDDCB', container: '#123A3C' },
  },
  {
    name: 'Blue',
    light: { solid: '#0A64E0', container: '#E6EEFF' },
    dark: { solid: '#7DB3FF', container: '#1B2F57' },
  },
  {
    name: 'Purple',
    light: { solid: '#6D28D9', container: '#EEE6FF' },
    dark: { solid: '#BDA2FF', container: '#2F2558' },
  },
  {
    name: 'Pink',
    light: { solid: '#BE185D', container: '#FCE4EE' },
    dark: { solid: '#F892BE', container: '#431E39' },
  },
  {
    name: 'Orange',
    light: { solid: '#C2410C', container: '#FFEDE2' },
    dark: { solid: '#FDA873', container: '#422617' },
  },
  {
    name: 'Gold',
    light: { solid: '#A16207', container: '#FFF6D9' },
    dark: { solid: '#F3CD60', container: '#3B3114' },
  },
  {
    name: 'Green',
    light: { solid: '#15803D', container: '#DCFCE7' },
    dark: { solid: '#7BE092', container: '#163822' },
  },
];

export function getJobColorPair(color: string, scheme: ColorScheme): ColorPair {
  return (JOB_COLORS.find(({ light }) => light.solid === color) ?? JOB_COLORS[0])[scheme];
}

/** Mid-tone colors that suit both schemes. They only mark dots and bars beside labeled amounts. */
export const DEDUCTION_COLORS: Record<DeductionType, string> = {
  preTax: '#14A394',
  healthDeduction: '#38B6E8',
  retirementDeduction: '#7CB342',
  federal: '#7C5CE0',
  state: '#E85D8C',
  localTax: '#C267D9',
  socialSecurity: '#F0933A',
  medicare: '#E6C03D',
  statePayrollTax: '#E0644E',
  afterTaxDeduction: '#8391A8',
};
