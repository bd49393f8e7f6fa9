import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, type Tone} from '../../theme';
import type {IconName} from '../Icon';
import {IconDisc} from '../IconDisc';
import {Text} from '../Text';

export interface RowLabels {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
}

interface Props extends RowLabels {
  /** Beside the title, or under it when the two do not fit. */
  value?: ReactNode;
  destructive?: boolean;
  children?: ReactNode;
}

/** What every kind of list row shows. Its children stand at the end. */
export function RowContent({
  title,
  detail,
  icon,
  destructive,
  tone = destructive ? 'danger' : 'primary',
  value,
  children,
}: Props) {
  return (
    <View style={styles.row}>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text
            variant="strong"
            tone={destructive ? 'danger' : undefined}
            style={styles.title}>
            {title}
          </Text>
          {value}
        </View>
        {detail ? (
          <Text variant="caption" tone="neutral">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  texts: {flex: 1, gap: 2},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  title: {maxWidth: '100%'},
});
