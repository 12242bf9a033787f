import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, PAGE_MARGIN } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { layoutStyles } from '../ui/layoutStyles';
import { ProportionBar } from '../ui/ProportionBar';
import { TextButton } from '../ui/TextButton';

const STEP_COUNT = 2;

interface OnboardingHeaderProps {
  stepNumber: 1 | 2;
  onBack?: () => void;
  onSkip: () => void;
}

export function OnboardingHeader({
  stepNumber,
  onBack,
  onSkip,
}: OnboardingHeaderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <View style={layoutStyles.splitRow}>
        {onBack && <TextButton label="Back" onPress={onBack} />}
        <AppText variant="label">
          Step {stepNumber} of {STEP_COUNT}
        </AppText>
        <TextButton label="Skip" onPress={onSkip} />
      </View>
      <ProportionBar
        segments={[
          { value: stepNumber, color: colors.primary },
          { value: STEP_COUNT - stepNumber, color: colors.border },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 4, paddingHorizontal: PAGE_MARGIN, paddingTop: 4, paddingBottom: GAP },
});
