import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/form/FieldError';
import {errorText} from '../../i18n/errorText';
import {space} from '../../theme';

interface Props {
  /** Why the last save failed. */
  error: unknown;
  saving: boolean;
  onSave(): void;
  onDiscard(): void;
}

export function SaveBar({error, saving, onSave, onDiscard}: Props) {
  const {t} = useTranslation();
  return (
    <>
      {error ? (
        <FieldError
          text={t('settings.notSaved', {reason: errorText(t, error)})}
        />
      ) : null}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('common.discard')}
          disabled={saving}
          onPress={onDiscard}
          style={styles.discard}
        />
        <Button
          label={t('common.save')}
          pending={saving}
          onPress={onSave}
          style={styles.save}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: space.sm + 2},
  discard: {flexGrow: 1, flexShrink: 1},
  save: {flexGrow: 4, flexShrink: 1},
});
