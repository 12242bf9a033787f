import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SHORT_SCREEN_HEIGHT } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const DIGIT_ROWS = ['123', '456', '789'];

interface PinPadProps {
  submitLabel: string;
  isDisabled: boolean;
  canSubmit: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
}

export function PinPad({
  submitLabel,
  isDisabled,
  canSubmit,
  onDigit,
  onDelete,
  onSubmit,
}: PinPadProps): ReactElement {
  const styles = useStyles();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const keyStyle = [styles.key, isShortScreen && styles.smallKey];

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[keyStyle, styles.digitKey]}
      >
        <AppText variant="tabTitle" weight="semibold">
          {digit}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.pad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable
          aria-label="Delete last digit"
          disabled={isDisabled}
          onPress={onDelete}
          style={keyStyle}
        >
          <Icon name="backspace-outline" size={26} color="text" />
        </Touchable>
        {renderDigitKey('0')}
        <Touchable
          aria-label={submitLabel}
          disabled={!canSubmit}
          onPress={onSubmit}
          style={[keyStyle, styles.submitKey]}
        >
          <Icon name="arrow-right" size={26} color="onPrimary" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pad: { gap: 14 },
  row: { flexDirection: 'row', justifyContent: 'center', gap: 24 },
  key: { width: 76, height: 76, borderRadius: 38, alignItems: 'center', justifyContent: 'center' },
  smallKey: { width: 62, height: 62 },
  digitKey: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  submitKey: { backgroundColor: colors.primary },
}));
