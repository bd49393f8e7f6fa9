import type {Vehicle} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {CodeForm} from '../../components/form/CodeForm';
import {Lead} from '../../components/page/Lead';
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
      <Lead title={t('pairing.code.title')} body={t('pairing.code.body')}>
        <UnitLabel serial={serial} />
      </Lead>
      <CodeForm
        label={t('pairing.code.label')}
        submitLabel={t('pairing.code.submit')}
        onSubmit={code => pair({serial, code}).unwrap().then(onPaired)}
      />
    </>
  );
}
