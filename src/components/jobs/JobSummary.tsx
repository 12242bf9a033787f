import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { JobAvatar } from './JobAvatar';
import type { Tone } from '../../constants/theme';
import type { Job } from '../../engine/records';
import { AppText } from '../ui/AppText';
import { layoutStyles } from '../ui/layoutStyles';

/** At the default text size. With less room, the amount moves below the title. */
const MIN_TITLE_WIDTH = 84;

export interface JobSummaryProps {
  job: Job;
  title: string;
  subtitle: string;
  amount?: string;
  caption?: string;
  captionTone?: Tone;
}

/** A job's avatar, two lines of text and an amount. Place it in a row. */
export function JobSummary({
  job,
  title,
  subtitle,
  amount,
  caption,
  captionTone,
}: JobSummaryProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <JobAvatar job={job} />
      <View style={[layoutStyles.fill, layoutStyles.splitRow]}>
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <AppText weight="bold" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption">{subtitle}</AppText>
        </View>
        {amount && (
          <View style={[layoutStyles.trailing, styles.amounts]}>
            <AppText weight="bold" isTabular>
              {amount}
            </AppText>
            {caption && (
              <AppText variant={captionTone ? 'label' : 'caption'} color={captionTone}>
                {caption}
              </AppText>
            )}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexShrink: 1 },
  amounts: { alignItems: 'flex-end' },
});
