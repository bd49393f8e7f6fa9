import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {Text} from './Text';

interface Props {
  art: ReactNode;
  title: string;
  body: string;
}

/** A picture over a title and a sentence, centred. */
export function Intro({art, title, body}: Props) {
  return (
    <View style={styles.intro}>
      {art}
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
  intro: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.sm,
  },
  texts: {gap: space.sm, width: '100%', maxWidth: 320},
});
