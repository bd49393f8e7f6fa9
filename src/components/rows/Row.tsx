import type {ReactNode} from 'react';
import {Icon} from '../Icon';
import {Spinner} from '../Spinner';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {RowContent, type RowLabels} from './RowContent';

interface Props extends RowLabels {
  value?: string;
  destructive?: boolean;
  onPress?(): void;
  trailing?: ReactNode;
  pending?: boolean;
  disabled?: boolean;
}

export function Row({
  value,
  onPress,
  trailing,
  pending = false,
  disabled,
  ...labels
}: Props) {
  const content = (
    <RowContent
      {...labels}
      value={value ? <Text tone="neutral">{value}</Text> : null}>
      {trailing}
      {pending && <Spinner />}
      {onPress && !pending && <Icon name="chevron-right" tone="neutral" />}
    </RowContent>
  );
  return onPress ? (
    <Touchable
      aria-busy={pending}
      disabled={disabled || pending}
      onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}
