import {Children, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, space} from '../../theme';
import {Card} from '../Card';
import {Text} from '../Text';
import {SectionHeading} from './SectionHeading';

interface Props {
  title?: string;
  note?: string;
  children: ReactNode;
}

/** Rows in one card, with a line between them. */
export function Section({title, note, children}: Props) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.section, !!title && styles.titled]}>
      {title ? <SectionHeading title={title} /> : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
      {note ? (
        <Text variant="caption" tone="neutral">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  section: {gap: space.sm + 2},
  titled: {marginTop: space.xs},
  card: {padding: 0, overflow: 'hidden'},
  divided: {borderTopWidth: 1, borderColor: colors.border},
}));
