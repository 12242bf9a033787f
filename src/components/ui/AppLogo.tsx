import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { LOGO } from '../../constants/logo';

export function AppLogo({ size = 60 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={LOGO.cornerRadius} fill={LOGO.backgroundColor} />
        {LOGO.strokes.map(({ path, color, width }) => (
          <Path
            key={path}
            d={path}
            stroke={color}
            strokeWidth={width}
            strokeLinecap="round"
            fill="none"
          />
        ))}
      </Svg>
    </View>
  );
}
