import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

interface Props {
  title: string;
  action?: {label: string; onPress(): void};
}

export function SectionHeading({title, action}: Props) {
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" tone="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  title: {flex: 1},
  action: {maxWidth: '50%', alignItems: 'flex-end', justifyContent: 'center'},
});
