import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { SingleChoiceProps } from './options';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { createThemedStyles } from '../../hooks/useTheme';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const hasTwoColumns = options.length === 2 || (isNarrow && options.length === 4);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, hasTwoColumns && styles.halfWidth]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="secondary"
                weight="semibold"
                align="center"
                color={isSelected ? 'text' : 'textSecondary'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.control,
    backgroundColor: colors.segmentTrack,
  },
  segment: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  halfWidth: { flexBasis: '50%' },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADII.control - 3,
  },
  selectedThumb: {
    backgroundColor: colors.segmentThumb,
    boxShadow: `0 1px 3px ${colors.floatingShadow}`,
  },
}));
