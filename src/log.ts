import { logger } from "react-native-logs";

const log = logger.createLogger({ severity: "warn" });

/** A `catch` handler for a failure that the boater can do nothing about. */
export function logFailure(what: string): (error: unknown) => void {
  return (error) => {
    log.warn(`${what} failed:`, error);
  };
}
