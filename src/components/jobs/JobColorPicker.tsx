import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { JOB_COLORS } from '../../constants/dataColors';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface JobColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function JobColorPicker({ value, onChange }: JobColorPickerProps): ReactElement {
  const { scheme } = useTheme();
  const isNarrow = useIsNarrowLayout();
  return (
    <View role="radiogroup" aria-label="Color" style={styles.row}>
      {JOB_COLORS.map((color) => {
        const isSelected = color.light.solid === value;
        return (
          <Touchable
            key={color.name}
            role="radio"
            aria-label={`Color, ${color.name}`}
            aria-checked={isSelected}
            onPress={() => onChange(color.light.solid)}
            style={[styles.target, isNarrow && styles.quarterWidth]}
          >
            <View style={[styles.swatch, { backgroundColor: color[scheme].solid }]}>
              {isSelected && <Icon name="check" size={20} color="onPrimary" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -6 },
  target: {
    flexGrow: 1,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  quarterWidth: { flexGrow: 0, width: '25%' },
  swatch: {
    width: 32,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
