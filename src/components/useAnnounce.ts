import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader say `text` when it appears. A role alone does not, on a phone. */
export function useAnnounce(text: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
}
