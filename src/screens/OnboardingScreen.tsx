import { useState, type ReactElement } from 'react';

import { JobStep } from './onboarding/JobStep';
import { TaxStep } from './onboarding/TaxStep';

export function OnboardingScreen(): ReactElement {
  const [step, setStep] = useState<'tax' | 'job'>('tax');
  if (step === 'tax') return <TaxStep onFinish={() => setStep('job')} />;
  return <JobStep onBack={() => setStep('tax')} />;
}
