import type {CSSProperties} from 'react';

interface Props {
  label: string;
  value: number;
  valueText: string;
  max: number;
  disabled?: boolean;
  onChange(value: number): void;
}

export function Slider({label, valueText, onChange, ...range}: Props) {
  const filled = {'--share': range.value / range.max} as CSSProperties;
  return (
    <input
      className="slider"
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      style={filled}
      onChange={({target}) => onChange(target.valueAsNumber)}
      {...range}
    />
  );
}
