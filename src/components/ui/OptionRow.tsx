import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { useFieldBoxStyle } from './fieldBoxStyle';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import type { Option } from './options';
import { Touchable } from './Touchable';
import { createThemedStyles } from '../../hooks/useTheme';

interface OptionRowProps {
  option: Option<unknown>;
  /** Undefined renders an action instead of a radio button. */
  isSelected: boolean | undefined;
  onPress: () => void;
}

export function OptionRow({
  option: { label, description, leading },
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  const boxStyle = useFieldBoxStyle();
  const isRadio = isSelected !== undefined;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-label={description ? `${label}, ${description}` : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[boxStyle, layoutStyles.row, isSelected && styles.selected]}
    >
      {leading}
      <View style={styles.text}>
        <AppText weight="medium">{label}</AppText>
        {description && <AppText variant="caption">{description}</AppText>}
      </View>
      {isRadio && (
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      )}
      {!isRadio && <Icon name="chevron-right" size={20} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  text: { flex: 1, paddingVertical: 8 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
