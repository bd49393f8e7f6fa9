import {StyleSheet, View} from 'react-native';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {useAnnounce} from '../useAnnounce';

export function FieldError({text}: {text: string}) {
  useAnnounce(text);
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" tone="danger" size={18} />
      <Text variant="caption" tone="danger" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  text: {flex: 1},
});
