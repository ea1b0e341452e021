import which from "which";

export const BUILT_PREVIEW_PORT = 4810;

/** A phone-sized browser off Rhode Island. */
export const PHONE_BROWSER = {
  baseURL: `http://localhost:${BUILT_PREVIEW_PORT}`,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  timezoneId: "America/New_York",
};

export function chromiumPath(): string {
  const onPath = ["chromium", "chromium-browser", "google-chrome"].map((name) =>
    which.sync(name, { nothrow: true }),
  );
  const path = process.env.CHROMIUM_PATH || onPath.find(Boolean);
  if (!path)
    throw new Error(
      "Chromium is not on PATH. Install it, or set CHROMIUM_PATH to it or to Chrome.",
    );
  return path;
}
