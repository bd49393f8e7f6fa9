import type {ReactNode} from 'react';

export interface Labelled {
  label: string;
  hint?: string;
}

interface Props extends Labelled {
  /** A row with one control is its label, so a click anywhere reaches it. */
  as?: 'label' | 'div';
  children: ReactNode;
}

export const Row = ({as: Tag = 'div', label, hint, children}: Props) => (
  <Tag className="row">
    <span className="row-text">
      {label}
      {hint && <small>{hint}</small>}
    </span>
    {children}
  </Tag>
);
