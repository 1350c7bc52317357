import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, type ViewProps } from 'react-native';

/** Has screen readers say a message when it appears. Spread the result on the view that shows it. */
export function useAnnouncement(message: string | undefined): Pick<ViewProps, 'role'> {
  // Phones need to be told; a browser reads the role, and does nothing on this call.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message ? { role: 'alert' } : {};
}

/**
 * Has screen readers say a status each time it changes, after what they are saying. Spread the
 * result on the view that shows it. With `changesOnly`, its first words are not news.
 */
export function useLiveStatus(
  status: string,
  { changesOnly = false } = {},
): Pick<ViewProps, 'aria-live'> {
  const known = useRef(changesOnly ? status : undefined);
  // Android and browsers follow `aria-live`. iOS has no live regions.
  useEffect(() => {
    if (Platform.OS !== 'ios' || known.current === status) return;
    known.current = status;
    AccessibilityInfo.announceForAccessibilityWithOptions(status, { queue: true });
  }, [status]);
  return { 'aria-live': 'polite' };
}
