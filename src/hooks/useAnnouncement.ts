import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text` whenever it changes. iOS has no live regions. */
export function useAnnouncement(text: string): void {
  const announcedTextRef = useRef(text);
  useEffect(() => {
    if (text !== announcedTextRef.current) {
      announcedTextRef.current = text;
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
