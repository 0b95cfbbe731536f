import { getCountry, getLocales, getTimeZone } from 'react-native-localize';
import type { DeviceLocale } from '../ports';

export function locale(): DeviceLocale {
  return {
    tag: getLocales()[0]?.languageTag ?? 'en-US',
    region: getCountry(),
    timeZone: getTimeZone(),
  };
}
