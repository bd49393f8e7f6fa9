import {useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';
import {fonts, makeStyles, space, useTheme} from '../../theme';
import {Icon, type IconName} from '../Icon';
import {IconButton} from '../IconButton';
import {FieldFrame, type FieldTexts} from './FieldFrame';
import {useFieldOutline} from './useFieldOutline';

export interface TextFieldProps extends TextInputProps, FieldTexts {
  icon?: IconName;
  /** Hides what is typed, with a button to show it. */
  secret?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  icon,
  secret,
  ...input
}: TextFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const outline = useFieldOutline(error);
  const {colors, dark} = useTheme();
  const [focused, setFocused] = useState(false);
  const [shown, setShown] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} focused={focused}>
      <View style={[styles.box, outline(focused)]}>
        {icon && <Icon name={icon} tone="neutral" size={20} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error}
          autoCapitalize={secret ? 'none' : undefined}
          autoCorrect={false}
          secureTextEntry={secret && !shown}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={1.6}
          {...input}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, !secret && styles.last]}
        />
        {secret && (
          <IconButton
            variant="plain"
            icon={shown ? 'eye-off-outline' : 'eye-outline'}
            label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setShown(!shown)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({colors}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    paddingLeft: space.md + 2,
    paddingRight: 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  last: {paddingRight: space.md},
}));
