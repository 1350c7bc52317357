import { useEffect, useRef, type ReactNode } from 'react';
import type { FocusAreaProps } from './FocusArea';

const isShown = (element: Element | null): element is HTMLElement =>
  element !== null && element !== document.body && element.getClientRects().length > 0;

/** A screen reader then says the screen's name, and Tab goes on from there. */
function focusHeading(area: HTMLElement): boolean {
  const heading = Array.from(area.querySelectorAll('h1')).find(isShown);
  const start = heading ?? area;
  start.tabIndex = -1;
  start.dataset.screenStart = '';
  start.focus({ preventScroll: true });
  return heading !== undefined;
}

/** Takes the focus on coming to the front: back to where it last was, or else to the heading. */
export function FocusArea({ inFront, tab, children }: FocusAreaProps): ReactNode {
  const element = useRef<HTMLDivElement>(null);
  const last = useRef<Element>(null);
  useEffect(() => {
    const area = element.current;
    const { activeElement } = document;
    if (!inFront || !area) return;
    if (tab && activeElement?.role === 'tab') return;
    if (isShown(activeElement) && area.contains(activeElement)) return;
    if (isShown(last.current)) return last.current.focus({ preventScroll: true });
    if (focusHeading(area)) return;
    // The screen is still loading.
    const loading = new MutationObserver(() => {
      if (document.activeElement !== area || focusHeading(area)) loading.disconnect();
    });
    loading.observe(area, { childList: true, subtree: true });
    return () => loading.disconnect();
  }, [inFront, tab]);
  return (
    <div
      ref={element}
      // React also reports the focus of a sheet, which is drawn elsewhere.
      onFocus={({ target, currentTarget }) => {
        if (currentTarget.contains(target)) last.current = target;
      }}
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}
    >
      {children}
    </div>
  );
}
