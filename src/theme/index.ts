export {darkCar, lightCar, type CarPaint} from './carPaint';
export {radius, space, TARGET} from './metrics';
export {
  darkTheme,
  lightTheme,
  logoColors,
  type Theme,
  type Tone,
} from './palette';
export {fonts, typeScale, type TextVariant} from './type';
export {makeStyles, ThemeContext, useTheme} from './useTheme';
