import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addDays, type IsoDate } from '../../engine/dates';
import { findVersionIndex, type Version } from '../../engine/versions';
import { useDialogs } from '../../hooks/useDialogs';
import { formatDate } from '../../lib/dateFormat';
import { joinDetails } from '../../lib/text';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { layoutStyles } from '../ui/layoutStyles';
import { SectionLabel } from '../ui/SectionLabel';

interface VersionListProps<Terms> {
  /** Oldest first. */
  versions: readonly Version<Terms>[];
  today: IsoDate;
  summarizeTerms: (terms: Terms) => string;
  describeTerms: (terms: Terms) => string[];
  onRemove: (versionIndex: number) => void;
}

function formatValidity(versions: readonly Version<unknown>[], index: number): string {
  const { startDate } = versions[index];
  if (startDate) return `From ${formatDate(startDate, 'monthDayYear')}`;
  const nextStartDate = versions[index + 1].startDate as IsoDate;
  return `Until ${formatDate(addDays(nextStartDate, -1), 'monthDayYear')}`;
}

/** Returns the index of the version that takes over the dates of `index` when it is removed. */
function getNeighborIndex(index: number): number {
  return index === 0 ? 1 : index - 1;
}

/** Lists the versions newest first. Renders nothing for a record that has only one. */
export function VersionList<Terms>({
  versions,
  today,
  summarizeTerms,
  describeTerms,
  onRemove,
}: VersionListProps<Terms>): ReactElement | null {
  const { requestConfirmation } = useDialogs();
  if (versions.length < 2) return null;

  function describeDifferences(index: number): string {
    const neighborTexts = describeTerms(versions[getNeighborIndex(index)].terms);
    const { terms } = versions[index];
    const differingTexts = describeTerms(terms).filter((text) => !neighborTexts.includes(text));
    return joinDetails(summarizeTerms(terms), ...differingTexts);
  }

  async function confirmRemoval(index: number): Promise<void> {
    const { startDate } = versions[index];
    const isConfirmed = await requestConfirmation({
      icon: 'history',
      tone: 'error',
      title: startDate
        ? `Remove the ${formatDate(startDate, 'monthDay', today)} change?`
        : 'Remove the earliest details?',
      message: `Paychecks ${startDate ? 'from that date' : 'in those dates'} will be worked out again with: ${describeDifferences(getNeighborIndex(index))}.`,
      confirmLabel: 'Remove',
    });
    if (isConfirmed) onRemove(index);
  }

  const rows = versions.map(({ startDate }, index) => (
    <View key={String(startDate)} style={[layoutStyles.listRow, styles.row]}>
      <View accessible style={layoutStyles.fill}>
        <AppText weight="semibold">{formatValidity(versions, index)}</AppText>
        <AppText variant="caption">{describeDifferences(index)}</AppText>
      </View>
      {index === findVersionIndex(versions, today) && <Badge label="Now" tone="success" />}
      <IconButton
        icon="trash-can-outline"
        size={20}
        color="textSecondary"
        label={`Remove version: ${formatValidity(versions, index)}`}
        onPress={() => confirmRemoval(index)}
      />
    </View>
  ));

  return (
    <>
      <SectionLabel>Changes over time</SectionLabel>
      <ListCard>{rows.reverse()}</ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingRight: 4 },
});
