import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Coordinates } from '../device/ports';
import { usePorts } from './usePorts';

/** Asks for leave and then for the device's position. Null if leave is refused. */
export function useLocate(): UseMutationResult<Coordinates | null, Error, void> {
  const { locator } = usePorts();
  return useMutation({
    async mutationFn() {
      const permission = await locator.requestPermission();
      return permission === 'granted' || permission === 'limited' ? locator.position() : null;
    },
  });
}
