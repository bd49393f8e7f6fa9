import type {Vehicle} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {CodeForm} from '../../components/CodeForm';
import {Intro} from '../../components/Intro';
import {usePairMutation} from '../../store/api/vehicleApi';
import {UnitLabel} from './UnitLabel';

interface Props {
  serial: string;
  onPaired(vehicle: Vehicle): void;
}

export function CodeStep({serial, onPaired}: Props) {
  const {t} = useTranslation();
  const [pair] = usePairMutation();
  return (
    <>
      <Intro
        art={<UnitLabel serial={serial} />}
        title={t('pairing.code.title')}
        body={t('pairing.code.body')}
      />
      <CodeForm
        label={t('pairing.code.label')}
        submitLabel={t('pairing.code.submit')}
        onSubmit={code => pair({serial, code}).unwrap().then(onPaired)}
      />
    </>
  );
}
