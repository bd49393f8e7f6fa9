export type Tone =
  'neutral' | 'primary' | 'accent' | 'good' | 'caution' | 'danger';

interface Shades {
  /** Text and icons, on any ground and on `tint`. */
  ink: string;
  /** A soft ground. */
  tint: string;
  /** A fill under `onSolid`. */
  solid: string;
  /** Lines, dots and rings. Never text. */
  vivid: string;
}

export interface Theme {
  dark: boolean;
  colors: {
    background: string;
    card: string;
    /** A quiet fill that shows on both the background and a card. */
    sunken: string;
    border: string;
    /** The edge of a control that has no other outline. */
    outline: string;
    text: string;
    muted: string;
    primary: string;
    onSolid: string;
    scrim: string;
  };
  tones: Record<Tone, Shades>;
  /** The `boxShadow` of whatever floats. */
  shadow: string;
}

const shades = (
  ink: string,
  tint: string,
  solid: string,
  vivid: string,
): Shades => ({ink, tint, solid, vivid});

export const lightTheme: Theme = {
  dark: false,
  colors: {
    background: '#FFFFFF',
    card: '#FFFFFF',
    sunken: '#F1F4F9',
    border: '#E5E7EB',
    outline: '#8793A6',
    text: '#111827',
    muted: '#5B6B82',
    primary: '#152D5E',
    onSolid: '#FFFFFF',
    scrim: 'rgba(11, 19, 32, 0.55)',
  },
  tones: {
    neutral: shades('#5B6B82', '#F1F4F9', '#334155', '#94A3B8'),
    primary: shades('#152D5E', '#EAEFF8', '#152D5E', '#152D5E'),
    accent: shades('#1D56D8', '#EAF1FE', '#2563EB', '#2563EB'),
    good: shades('#047554', '#E4F7EF', '#047857', '#10B981'),
    caution: shades('#9A4A06', '#FEF4DE', '#B45309', '#F59E0B'),
    danger: shades('#BE1F1F', '#FDECEC', '#D42525', '#EF4444'),
  },
  shadow: '0 6px 20px rgba(17, 24, 39, 0.14)',
};

export const darkTheme: Theme = {
  dark: true,
  colors: {
    background: '#0B1320',
    card: '#1A2438',
    sunken: '#243049',
    border: '#2E3B52',
    outline: '#66758F',
    text: '#FFFFFF',
    muted: '#9CABC0',
    primary: '#3B82F6',
    onSolid: '#FFFFFF',
    scrim: 'rgba(2, 6, 14, 0.72)',
  },
  tones: {
    neutral: shades('#9CABC0', '#243049', '#3D4C66', '#64748B'),
    primary: shades('#8AB8FC', '#1B3054', '#2A6AE9', '#3B82F6'),
    accent: shades('#8AB8FC', '#1B3054', '#2563EB', '#3B82F6'),
    good: shades('#4ADEA5', '#113634', '#047857', '#10B981'),
    caution: shades('#FBC14B', '#3A2F1B', '#B45309', '#F59E0B'),
    danger: shades('#FC9595', '#40222C', '#D42525', '#EF4444'),
  },
  shadow: '0 6px 20px rgba(0, 0, 0, 0.5)',
};

/** The same in both themes, as the launcher icon is. */
export const logoColors = {tile: '#152D5E', key: '#FFFFFF', waves: '#7FB0FF'};
