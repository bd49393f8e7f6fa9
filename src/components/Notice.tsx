import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, space, useTheme, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  tone?: Tone;
  icon: IconName;
  title?: string;
  body?: string;
  action?: {label: string; onPress(): void; pending?: boolean};
  onDismiss?(): void;
}

/** A banner in the page: what is the matter, and the one thing to do about it. */
export function Notice({
  tone = 'accent',
  icon,
  title,
  body,
  action,
  onDismiss,
}: Props) {
  const {t} = useTranslation();
  const {tint, ink} = useTheme().tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: tint}]}>
      <Icon name={icon} tone={tone} />
      <View style={styles.texts}>
        {title ? <Text variant="strong">{title}</Text> : null}
        {body ? <Text variant="caption">{body}</Text> : null}
        {action && (
          <Touchable
            aria-busy={action.pending}
            disabled={action.pending}
            onPress={action.onPress}
            style={styles.action}>
            <Text variant="strong" tone={tone} style={styles.label}>
              {action.label}
            </Text>
            {action.pending ? (
              <Spinner size={16} color={ink} />
            ) : (
              <Icon name="arrow-right" tone={tone} size={18} />
            )}
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.dismiss')}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.md + 2,
    borderRadius: radius.card,
  },
  texts: {flex: 1, alignSelf: 'center', gap: 2},
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.md - 1,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
  label: {flexShrink: 1},
  dismiss: {margin: -11},
});
