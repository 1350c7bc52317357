import { useEffect } from 'react';
import { AccessibilityInfo, type ViewProps } from 'react-native';

/** Has screen readers say a message when it appears. Spread the result on the view that shows it. */
export function useAnnouncement(message: string | undefined): Pick<ViewProps, 'role'> {
  // Phones need to be told; a browser reads the role, and does nothing on this call.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message ? { role: 'alert' } : {};
}
