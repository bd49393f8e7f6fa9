import type {Observable} from '../../standins/Observable';
import {Row, type Labelled} from './Row';
import {useValue} from './useValue';

interface ToggleProps extends Labelled {
  on: boolean;
  onChange(on: boolean): void;
}

export const Toggle = ({on, onChange, ...text}: ToggleProps) => (
  <Row as="label" {...text}>
    <input
      className="switch"
      type="checkbox"
      role="switch"
      aria-label={text.label}
      checked={on}
      onChange={({target}) => onChange(target.checked)}
    />
  </Row>
);

interface Props extends Labelled {
  value: Observable<boolean>;
}

export const Switch = ({value, ...text}: Props) => (
  <Toggle {...text} on={useValue(value)} onChange={value.set} />
);
