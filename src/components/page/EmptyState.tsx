import type {ReactNode} from 'react';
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
  action?: {label: string; onPress(): void; icon?: IconName; pending?: boolean};
  /** Replaces the drawn scene. */
  art?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  body,
  action,
  art = <Scene icon={icon} tone={tone} />,
}: Props) {
  return (
    <View style={styles.state}>
      <Lead title={title} body={body}>
        {art}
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
