import type { DeviceLocale } from '../ports';

export function locale(): DeviceLocale {
  return {
    tag: navigator.language,
    region: new Intl.Locale(navigator.language).maximize().region ?? 'US',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
