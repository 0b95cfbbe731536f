import type { DeviceLocale } from '../ports';

export function locale(): DeviceLocale {
  const tag = navigator.language;
  const { language, region } = new Intl.Locale(tag);
  // A tag may have no region, or one that is no country, as in es-419.
  const country = region?.length === 2 ? region : new Intl.Locale(language).maximize().region;
  return {
    tag,
    region: country ?? 'US',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
