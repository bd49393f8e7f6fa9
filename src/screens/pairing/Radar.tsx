import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {Icon} from '../../components/Icon';
import {Pulse} from '../../components/Pulse';
import {useTheme} from '../../theme';

export function Radar() {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.radar}>
      <Svg width={150} height={150} viewBox="-70 -70 140 140">
        <Pulse />
      </Svg>
      <View style={styles.icon}>
        <Icon name="bluetooth" size={30} color={colors.onSolid} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  radar: {alignItems: 'center', justifyContent: 'center'},
  icon: {position: 'absolute'},
});
