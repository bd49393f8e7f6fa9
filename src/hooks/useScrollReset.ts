import {useEffect, useRef} from 'react';
import type {ScrollView} from 'react-native';

/** A `scrollRef` that returns to the top, where the news is, when `stage` changes. */
export function useScrollReset(stage: unknown) {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0, animated: false});
  }, [stage]);
  return scrollRef;
}
