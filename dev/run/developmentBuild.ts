import { FICTIONAL_NUMBERS } from "../fictionalNumbers";

/** The build settings of the development variant, whose Help button reaches nobody. */
export function developmentBuildSettings(apiUrl: string): Record<string, string> {
  return {
    APP_VARIANT: "development",
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_PUBLIC_DISPATCH_PHONE: FICTIONAL_NUMBERS.dispatchPhone,
    EXPO_PUBLIC_DISPATCH_SMS: FICTIONAL_NUMBERS.dispatchSms,
  };
}
