import { getChangedFields, hasChangedFields } from './collections';
import { addDays, type IsoDate } from './dates';

/** A full snapshot of earlier terms, in force through `endDate` inclusive. */
export type PreviousVersion<Terms> = Terms & { endDate: IsoDate };

/** The latest terms, plus the earlier ones oldest first. */
export type Versioned<Terms> = Terms & { previousVersions: PreviousVersion<Terms>[] };

/** One version with the date on which it takes effect; `startDate` is null for the oldest. */
export interface Version<Terms> {
  terms: Terms;
  startDate: IsoDate | null;
}

export function getTermsOnDate<Terms>(record: Versioned<Terms>, date: IsoDate): Terms {
  return record.previousVersions.find((version) => date <= version.endDate) ?? record;
}

/** Lists every version, oldest first. For a job, pass `getVersionedTerms(job)`. */
export function listVersions<Terms>(record: Versioned<Terms>): Version<Terms>[] {
  const { previousVersions, ...latestTerms } = record;
  const allTerms = [...previousVersions.map(({ endDate, ...terms }) => terms), latestTerms];
  return allTerms.map((terms, index) => ({
    terms: terms as Terms,
    startDate: index === 0 ? null : addDays(previousVersions[index - 1].endDate, 1),
  }));
}

export function findVersionIndex(versions: readonly Version<unknown>[], date: IsoDate): number {
  return versions.findLastIndex(({ startDate }) => startDate === null || startDate <= date);
}

/** The inverse of `listVersions`. Consecutive versions with identical terms are merged. */
function joinVersions<Terms extends object>(versions: readonly Version<Terms>[]): Versioned<Terms> {
  const previousVersions: PreviousVersion<Terms>[] = [];
  let latestTerms = versions[0].terms;
  for (const { terms, startDate } of versions) {
    if (startDate === null || !hasChangedFields(latestTerms, terms)) continue;
    previousVersions.push({ ...latestTerms, endDate: addDays(startDate, -1) });
    latestTerms = terms;
  }
  return { ...latestTerms, previousVersions };
}

/** Writes `changes` to every version from `effectiveDate` on, or to all versions when it is null. */
export function applyDatedChange<Terms extends object>(
  record: Versioned<Terms>,
  changes: Partial<Terms>,
  effectiveDate: IsoDate | null
): Versioned<Terms> {
  function applyChanges({ terms, startDate }: Version<Terms>): Version<Terms> {
    return { terms: { ...terms, ...changes }, startDate };
  }

  const versions = listVersions<Terms>(record);
  if (effectiveDate === null) return joinVersions(versions.map(applyChanges));

  const indexInForce = findVersionIndex(versions, effectiveDate);
  const unchangedVersions = versions
    .slice(0, indexInForce + 1)
    .filter(({ startDate }) => startDate !== effectiveDate);
  const changedVersions = [
    { ...versions[indexInForce], startDate: effectiveDate },
    ...versions.slice(indexInForce + 1),
  ];
  return joinVersions([...unchangedVersions, ...changedVersions.map(applyChanges)]);
}

/**
 * Removes the version at `versionIndex` of `listVersions(record)`, which must hold at least two.
 * Later versions that still have a value that it introduced revert to the preceding value.
 */
export function removeVersion<Terms extends object>(
  record: Versioned<Terms>,
  versionIndex: number
): Versioned<Terms> {
  const versions = listVersions<Terms>(record);
  if (versionIndex === 0) return joinVersions(versions.slice(1));

  const precedingTerms = versions[versionIndex - 1].terms;
  const removedTerms = versions[versionIndex].terms;
  const laterVersions = versions.slice(versionIndex + 1).map(({ terms, startDate }) => ({
    terms: { ...precedingTerms, ...getChangedFields(removedTerms, terms) },
    startDate,
  }));
  return joinVersions([...versions.slice(0, versionIndex), ...laterVersions]);
}

/** Returns the date on which the latest version takes effect, or null when it already has. */
export function getFutureStartDate(record: Versioned<object>, today: IsoDate): IsoDate | null {
  const endDate = record.previousVersions.at(-1)?.endDate;
  return endDate && endDate >= today ? addDays(endDate, 1) : null;
}
