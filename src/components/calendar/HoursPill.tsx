import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorPair } from '../../constants/dataColors';
import { AppText } from '../ui/AppText';

interface HoursPillProps {
  text: string;
  colors: ColorPair;
  /** A planned pill is outlined; a worked one is filled. */
  isPlanned: boolean;
}

export function HoursPill({
  text,
  colors: { solid, container },
  isPlanned,
}: HoursPillProps): ReactElement {
  const statusStyle = isPlanned
    ? [styles.planned, { borderColor: solid }]
    : { borderColor: container, backgroundColor: container };
  return (
    <View style={[styles.pill, statusStyle]}>
      <AppText
        variant="micro"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        isScaleLimited
        style={{ color: solid }}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { minWidth: 28, paddingVertical: 1, borderWidth: 1, borderRadius: 6 },
  planned: { borderStyle: 'dashed' },
});
