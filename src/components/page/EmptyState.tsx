import {StyleSheet, View} from 'react-native';
import {space, type Tone} from '../../theme';
import {Button} from '../Button';
import type {IconName} from '../Icon';
import {Lead} from './Lead';
import {Scene} from './Scene';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
  action?: {label: string; onPress(): void; icon?: IconName};
}

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  body,
  action,
}: Props) {
  return (
    <View style={styles.state}>
      <Lead title={title} body={body}>
        <Scene icon={icon} tone={tone} />
      </Lead>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.lg,
    paddingBottom: space.xxl,
  },
  action: {minWidth: 180, maxWidth: '100%'},
});
