import {distanceUnitSchema, type DistanceUnit} from '@fobless/protocol';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RowContent, type RowLabels} from '../../components/rows/RowContent';
import {Section} from '../../components/rows/Section';
import {Segmented} from '../../components/Segmented';
import {useAppearance} from '../../hooks/useAppearance';
import {useDistanceUnit} from '../../hooks/useLocale';
import {useOutcomeToast} from '../../hooks/useOutcomeToast';
import {useSavePreferencesMutation} from '../../store/api/accountApi';
import {space} from '../../theme';

const APPEARANCES = ['system', 'light', 'dark'] as const;

function ChoiceRow<Value extends string>({
  options,
  value,
  onChange,
  ...labels
}: RowLabels & Omit<ComponentProps<typeof Segmented<Value>>, 'label'>) {
  return (
    <>
      <RowContent {...labels} />
      <View style={styles.choices}>
        <Segmented
          label={labels.title}
          options={options}
          value={value}
          onChange={onChange}
        />
      </View>
    </>
  );
}

export function Preferences() {
  const {t} = useTranslation();
  const showOutcome = useOutcomeToast();
  const {appearance, setAppearance} = useAppearance();
  const savedUnit = useDistanceUnit();
  const [save, {isLoading, originalArgs}] = useSavePreferencesMutation();
  const unit = (isLoading && originalArgs?.distanceUnit) || savedUnit;
  const chooseUnit = (distanceUnit: DistanceUnit) =>
    distanceUnit !== unit &&
    showOutcome(save({distanceUnit}), {failed: t('account.units.failed')});

  return (
    <Section title={t('account.preferences')}>
      <ChoiceRow
        icon="theme-light-dark"
        tone="accent"
        title={t('account.appearance.title')}
        detail={t('account.appearance.detail')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`account.appearance.${value}`),
        }))}
        value={appearance}
        onChange={setAppearance}
      />
      <ChoiceRow
        icon="ruler"
        tone="good"
        title={t('account.units.title')}
        detail={t('account.units.detail')}
        options={distanceUnitSchema.options.map(value => ({
          value,
          label: t(`account.units.${value}`),
        }))}
        value={unit}
        onChange={chooseUnit}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  choices: {paddingHorizontal: space.lg, paddingBottom: space.lg},
});
