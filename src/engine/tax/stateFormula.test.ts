import { Decimal } from 'decimal.js';

import { applyStateFormula } from './stateFormula';
import { getStateEdition, getTaxTable } from './taxTables';
import agencyExamples from '../../../test/fixtures/state-withholding.json';

test.each(agencyExamples)('$stateCode withholds $expected from $wages on $payday', (example) => {
  const stateTable = getTaxTable(Number(example.payday.slice(0, 4))).states[example.stateCode];

  const { amount } = applyStateFormula({
    edition: getStateEdition(stateTable, example.payday),
    taxTerms: {
      filingStatus: example.filingStatus,
      allowances: example.allowances,
      spouseWorks: false,
    },
    periodWages: new Decimal(example.wages),
    periodFederalTax: new Decimal(example.federalTax ?? 0),
    periodsPerYear: example.periodsPerYear,
  });

  expect(amount.minus(example.expected).abs().toNumber()).toBeLessThanOrEqual(
    Number(example.tolerance)
  );
});
