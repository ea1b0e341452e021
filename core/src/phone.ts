import { parsePhoneNumberFromString } from "libphonenumber-js";

/** A number with no country code is read as North American. */
const HOME_COUNTRY = "US";
const HOME_CALLING_CODE = "1";

/** A typed number as a plus and digits, or null when it could not be dialed as it stands. */
export function toDialable(text: string): string | null {
  const phone = parsePhoneNumberFromString(text.trim(), {
    defaultCountry: HOME_COUNTRY,
    extract: false,
  });
  return phone?.isValid() && !phone.ext ? phone.number : null;
}

/** A number as people read it aloud. */
export function formatPhone(text: string): string {
  const phone = parsePhoneNumberFromString(text, HOME_COUNTRY);
  if (!phone) return text;
  return phone.countryCallingCode === HOME_CALLING_CODE
    ? phone.formatNational()
    : phone.formatInternational();
}
