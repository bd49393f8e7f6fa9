import {useId} from 'react';
import type {Observable} from '../../standins/Observable';
import {Row, type Labelled} from './Row';
import {useValue} from './useValue';

interface Props<T> extends Labelled {
  value: Observable<T>;
  options: readonly (readonly [value: NoInfer<T>, label: string])[];
  onChosen?(): void;
}

export function Choice<T>({label, value, options, onChosen}: Props<T>) {
  const group = useId();
  const chosen = useValue(value);
  return (
    <div className="choice" role="radiogroup" aria-label={label}>
      {options.map(([option, name]) => (
        <label key={name}>
          <input
            className="cover"
            type="radio"
            name={group}
            checked={option === chosen}
            onChange={() => {
              value.set(option);
              onChosen?.();
            }}
          />
          {name}
        </label>
      ))}
    </div>
  );
}

export function ChoiceRow<T>(props: Props<T>) {
  return (
    <Row label={props.label} hint={props.hint}>
      <Choice {...props} />
    </Row>
  );
}
