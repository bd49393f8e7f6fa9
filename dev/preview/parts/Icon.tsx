import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

export type IconName = keyof typeof glyphs;

export const Icon = ({name}: {name: IconName}) => (
  <span className="icon" aria-hidden>
    {String.fromCodePoint(glyphs[name])}
  </span>
);
