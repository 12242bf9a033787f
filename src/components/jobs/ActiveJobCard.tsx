import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { JobSummary } from './JobSummary';
import type { IsoDate } from '../../engine/dates';
import { getJobTerms } from '../../engine/jobs';
import { getPeriodDates } from '../../engine/paySchedule';
import type { Job } from '../../engine/records';
import { formatPeriodWithPayday } from '../../lib/dateFormat';
import { summarizeDeductions, summarizeJobPay, summarizeOvertime } from '../../lib/termsFormat';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';
import { Emphasis } from '../ui/Emphasis';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Touchable } from '../ui/Touchable';

interface ActiveJobCardProps {
  job: Job;
  today: IsoDate;
  onPress: () => void;
}

export function ActiveJobCard({ job, today, onPress }: ActiveJobCardProps): ReactElement {
  const terms = getJobTerms(job, today);
  const details = [
    ['This period', formatPeriodWithPayday(getPeriodDates(job, today))],
    ['Overtime', summarizeOvertime(terms)],
    ['Deductions', summarizeDeductions(terms)],
  ];
  return (
    <Touchable
      aria-label={[job.name, summarizeJobPay(terms), ...details.flat()].join(', ')}
      onPress={onPress}
    >
      <Card>
        <View style={layoutStyles.row}>
          <JobSummary job={job} title={job.name} subtitle={summarizeJobPay(terms)} />
          <Icon name="chevron-right" size={20} />
        </View>
        <Divider />
        <View style={styles.details}>
          {details.map(([label, value]) => (
            <DetailRow key={label} label={label}>
              <Emphasis>{value}</Emphasis>
            </DetailRow>
          ))}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  details: { gap: 5 },
});
