import {View} from 'react-native';
import {CODE_LENGTH} from '../../components/form/typedCode';
import {Text} from '../../components/Text';
import {lightTheme, makeStyles, radius, space} from '../../theme';

/** The unit as the owner finds it, with the place of the code marked on its label. */
export function UnitLabel({serial}: {serial: string}) {
  const styles = useStyles();
  return (
    <View style={styles.unit}>
      <View style={styles.plug} />
      <View style={styles.housing}>
        <View style={styles.label}>
          <Text variant="label" allowFontScaling={false} style={styles.serial}>
            {serial}
          </Text>
          <View style={styles.code}>
            {Array.from({length: CODE_LENGTH}, (_, index) => (
              <View key={index} style={styles.dot} />
            ))}
          </View>
        </View>
        <View style={[styles.dot, styles.lamp]} />
      </View>
      <View style={styles.plug} />
    </View>
  );
}

/** The label is paper in both themes. */
const paper = lightTheme;

const useStyles = makeStyles(({colors, tones}) => ({
  unit: {flexDirection: 'row', alignItems: 'center', gap: 2},
  plug: {
    width: 8,
    height: 40,
    borderRadius: 3,
    backgroundColor: colors.outline,
  },
  housing: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: tones.neutral.solid,
  },
  label: {
    alignItems: 'center',
    gap: 6,
    padding: space.sm + 2,
    borderRadius: 8,
    backgroundColor: paper.colors.card,
  },
  serial: {color: paper.colors.text, letterSpacing: 0.6},
  code: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.sm,
    paddingHorizontal: space.md,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: paper.tones.accent.vivid,
    backgroundColor: paper.tones.accent.tint,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.round,
    backgroundColor: paper.tones.accent.vivid,
  },
  lamp: {backgroundColor: tones.good.vivid},
}));
