import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 400;
const WITHIN_POINTS = 24;

let last = { timeStamp: -Infinity, pageX: 0, pageY: 0 };

/** Whether a press repeats the one before, on whichever button has slid under the finger since. */
export function isSecondTap({
  timeStamp,
  nativeEvent: { pageX, pageY },
}: GestureResponderEvent): boolean {
  const isSecond =
    timeStamp - last.timeStamp < WITHIN_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < WITHIN_POINTS;
  if (!isSecond) last = { timeStamp, pageX, pageY };
  return isSecond;
}
