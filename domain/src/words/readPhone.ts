import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { tidyLine } from '../text/schemas';

/** The E.164 form of a number as people write it. `region` is the device's, such as "US". */
export function readPhone(typed: string, region: string): string | null {
  const country = region.toUpperCase();
  const number = parsePhoneNumberFromString(
    tidyLine(typed).normalize('NFKC'),
    isSupportedCountry(country) ? country : undefined,
  );
  return number?.isValid() ? number.number : null;
}
