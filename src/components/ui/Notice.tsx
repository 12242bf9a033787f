import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Emphasis } from './Emphasis';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import type { Action } from './TextButton';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, RADII, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface NoticeProps {
  children: ReactNode;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole notice a button that ends with the action's label. */
  action?: Action;
}

export function Notice({
  children,
  tone = 'primary',
  icon = 'information-outline',
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const style = [layoutStyles.row, styles.notice, { backgroundColor: colors[`${tone}Container`] }];
  const content = (
    <>
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="secondary" color="text" style={layoutStyles.fill}>
        {children}
        {action && <Emphasis color={tone}> {action.label}</Emphasis>}
      </AppText>
    </>
  );
  if (!action) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={action.onPress} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: RADII.control,
  },
});
