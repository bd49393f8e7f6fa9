import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {Text} from '../Text';

interface Props {
  title: string;
  body: string;
  /** Takes the page's spare height, and stands in the middle of it. */
  grow?: boolean;
  /** A picture above the words. */
  children?: ReactNode;
}

/** A centred picture, title and sentence. */
export function Lead({title, body, grow, children}: Props) {
  return (
    <View style={[styles.lead, grow && styles.grow]}>
      {children}
      <View style={styles.texts}>
        <Text center role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text center tone="neutral">
          {body}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lead: {alignItems: 'center', gap: space.lg, paddingVertical: space.sm},
  grow: {flexGrow: 1, justifyContent: 'center'},
  texts: {gap: space.sm, width: '100%', maxWidth: 320},
});
