import {makeStyles, radius} from '../../theme';

/** Gives the edge of a box that takes typing. */
export function useFieldOutline(error: string | undefined) {
  const styles = useStyles();
  return (focused: boolean) => [
    styles.box,
    focused && styles.focused,
    !!error && styles.wrong,
  ];
}

const useStyles = makeStyles(({colors, tones}) => ({
  box: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: tones.accent.vivid,
    boxShadow: `0 0 0 3px ${tones.accent.tint}`,
  },
  wrong: {borderColor: tones.danger.vivid},
}));
