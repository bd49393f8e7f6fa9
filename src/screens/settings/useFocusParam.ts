import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {
  useFocusEffect,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import type {ScrollView, TextInput, View} from 'react-native';
import type {TabRoutes} from '../../navigation/routes';

type Props = BottomTabScreenProps<TabRoutes, 'Settings'>;

/** Brings the setting that the owner was sent for into view. */
export function useFocusParam() {
  const navigation = useNavigation<Props['navigation']>();
  const focus = useRoute<Props['route']>().params?.focus;
  const scrollRef = useRef<ScrollView>(null);
  const pageRef = useRef<View>(null);
  const keyRef = useRef<View>(null);
  const sosRef = useRef<View>(null);
  const sosInputRef = useRef<TextInput>(null);

  useFocusEffect(
    useCallback(() => {
      const frame = requestAnimationFrame(() => {
        const section = focus === 'sosPhone' ? sosRef : keyRef;
        if (focus && pageRef.current) {
          section.current?.measureLayout(pageRef.current, (_, y) => {
            scrollRef.current?.scrollTo({y, animated: false});
            if (focus === 'sosPhone') {
              sosInputRef.current?.focus();
            }
          });
        }
      });
      return () => cancelAnimationFrame(frame);
    }, [focus]),
  );

  // A later visit by the tab bar would otherwise bring the same param.
  useEffect(
    () =>
      focus &&
      navigation.addListener('blur', () =>
        navigation.setParams({focus: undefined}),
      ),
    [focus, navigation],
  );

  return {focus, scrollRef, pageRef, keyRef, sosRef, sosInputRef};
}
