import { SECOND } from '@overto/domain/time/durations';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { observed } from '../../store/surroundings';
import { usePorts } from '../usePorts';

const TICK = 30 * SECOND;

/** Follows the connection and the clock, so that a task goes quiet with no write and no network. */
export function useWatchSurroundings(): void {
  const { lifecycle, locale, now } = usePorts();
  const dispatch = useDispatch();
  useEffect(
    () => lifecycle.onConnection(isOnline => dispatch(observed({ isOnline }))),
    [lifecycle, dispatch],
  );
  useEffect(() => {
    const tick = (): unknown => dispatch(observed({ now: now(), locale: locale() }));
    const timer = setInterval(tick, TICK);
    const stop = lifecycle.onForeground(tick);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [lifecycle, locale, now, dispatch]);
}
