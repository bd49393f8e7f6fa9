import {COOLDOWN_MS} from '@fobless/protocol';
import {useState, type ReactNode} from 'react';
import {TEST_LOGIN} from '../../testLogin';
import {Icon} from '../parts/Icon';
import {usePolled, useValue} from '../parts/useValue';
import type {Scene} from '../world/World';

interface StepProps {
  number: number;
  title: string;
  done?: boolean;
  children: ReactNode;
}

const Step = ({number, title, done, children}: StepProps) => (
  <li>
    <h2>
      <span className={`step-number ${done ? 'good' : 'primary'}`}>
        {done ? <Icon name="check" /> : number}
      </span>
      {title}
    </h2>
    {children}
  </li>
);

function Fact({name, value}: {name: string; value: string}) {
  const [copied, setCopied] = useState(false);
  return (
    <button
      className="fact"
      title="Copy"
      value={value}
      onBlur={() => setCopied(false)}
      onClick={() =>
        navigator.clipboard.writeText(value).then(() => setCopied(true))
      }>
      <small>{name}</small>
      <strong>{value}</strong>
      <Icon name={copied ? 'check' : 'content-copy'} />
    </button>
  );
}

export function FirstSteps({car: {serial, code}, handset: {phone}}: Scene) {
  const signedIn = useValue(phone.sessionVault.token) !== null;
  const paired = usePolled(() => phone.vehicleIds().length > 0);
  return (
    <ol className="card steps" aria-label="First steps">
      <Step number={1} title="Sign in" done={signedIn}>
        <Fact name="E-mail" value={TEST_LOGIN.email} />
        <Fact name="Password" value={TEST_LOGIN.password} />
      </Step>
      <Step number={2} title="Pair the unit" done={paired}>
        <Fact name="Serial" value={serial} />
        <Fact name="Code" value={code} />
      </Step>
      <Step number={3} title="Walk up to the car">
        <small>
          Drag the slider to the door, and the car unlocks. Drag it far away,
          and it locks, {COOLDOWN_MS / 1000} s after the unlock at the earliest.
        </small>
      </Step>
    </ol>
  );
}
