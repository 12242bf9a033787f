import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FONT_FAMILIES } from '../../constants/theme';
import type { Job } from '../../engine/records';
import { useJobColors } from '../../hooks/useTheme';
import { getJobInitial } from '../../lib/jobInitials';

export function JobAvatar({ job, size = 38 }: { job: Job; size?: number }): ReactElement {
  const { solid, container } = useJobColors(job);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: container },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initial, { color: solid, fontSize: Math.max(11, size * 0.42) }]}
      >
        {getJobInitial(job)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
  initial: { fontFamily: FONT_FAMILIES.extrabold },
});
