import type {ReactNode} from 'react';
import {Icon, type IconName} from './Icon';

interface Props {
  title: string;
  icon: IconName;
  /** Stands at the right of the title. */
  aside?: ReactNode;
  children: ReactNode;
}

export const Card = ({title, icon, aside, children}: Props) => (
  <section className="card" aria-label={title}>
    <div className="card-head">
      <span className="disc primary">
        <Icon name={icon} />
      </span>
      <h2>{title}</h2>
      {aside}
    </div>
    {children}
  </section>
);
