import {createContext, useCallback, useRef, type RefObject} from 'react';
import type {ScrollView, ScrollViewProps, View} from 'react-native';
import {space} from '../../theme';

/** A field names itself when it takes the focus, and null when it loses it. */
export const KeepInViewContext = createContext<(field: View | null) => void>(
  () => {},
);

/**
 * Scrolls so that the focused field shows whole, with its label and error,
 * also when the keyboard shrinks the page. The systems reveal only the caret.
 */
export function useKeepInView(scrollRef: RefObject<ScrollView | null>) {
  const contentRef = useRef<View>(null);
  const page = useRef({top: 0, height: 0, field: null as View | null}).current;

  const reveal = useCallback(() => {
    if (!contentRef.current) {
      return;
    }
    page.field?.measureLayout(contentRef.current, (_, top, __, height) => {
      const least = top + height + space.lg - page.height;
      const y = Math.min(Math.max(page.top, least), top);
      if (y !== page.top) {
        scrollRef.current?.scrollTo({y});
      }
    });
  }, [page, scrollRef]);

  const keepInView = useCallback(
    (field: View | null) => {
      page.field = field;
      reveal();
    },
    [page, reveal],
  );

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 50,
    onScroll: ({nativeEvent}) => {
      page.top = nativeEvent.contentOffset.y;
    },
    onLayout: ({nativeEvent}) => {
      page.height = nativeEvent.layout.height;
      reveal();
    },
  };

  return {contentRef, keepInView, scrollProps};
}
