import {View} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {logoColors} from '../theme';

/** The drawing in assets/logo.svg. */
export function Logo({size}: {size: number}) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={logoColors.tile} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            stroke={logoColors.key}
            strokeWidth={7}
            d="M48 51V20h18M48 34h13M48 51a10 10 0 0 0 0 20a10 10 0 0 0 0-20"
          />
          <Path
            stroke={logoColors.waves}
            strokeWidth={4.5}
            d="M30.8 49a21 21 0 0 0 0 24M65.2 49a21 21 0 0 1 0 24M22 46a30 30 0 0 0 0 30M74 46a30 30 0 0 1 0 30"
          />
        </G>
      </Svg>
    </View>
  );
}
