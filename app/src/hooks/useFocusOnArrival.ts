import { use, useEffect, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { InSight } from './inSight';

/** In a browser, brings the keyboard's focus into a page or pane as it comes into sight. */
export function useFocusOnArrival(subject: unknown = true): RefObject<View | null> {
  const ref = useRef<View>(null);
  const isInSight = use(InSight);
  useEffect(() => {
    if (Platform.OS !== 'web' || !isInSight || !subject) return;
    const element = ref.current as unknown as HTMLElement | null;
    if (!element?.contains(document.activeElement)) element?.focus({ preventScroll: true });
  }, [isInSight, subject]);
  return ref;
}
