const READY = {
  EXPO_PUBLIC_API_URL: "https://api.example.com",
  EXPO_PUBLIC_DISPATCH_PHONE: "(201) 555-2368",
  EXPO_PUBLIC_DISPATCH_SMS: "+1 201 555 2368",
};

function readConfig(settings: object) {
  jest.resetModules();
  jest.replaceProperty(process, "env", { NODE_ENV: "test", ...settings });
  return jest.requireActual("../../app.config").default;
}

// Jest already reads TypeScript.
jest.mock("tsx/cjs", () => ({}));

afterEach(() => jest.restoreAllMocks());

describe("a production build", () => {
  it("hands the app the very settings that it checked", () => {
    expect(readConfig(READY).extra).toEqual({
      apiUrl: "https://api.example.com",
      dispatchPhone: "(201) 555-2368",
      dispatchSms: "+1 201 555 2368",
    });
  });

  it.each([
    ["EXPO_PUBLIC_DISPATCH_PHONE", undefined, "is missing"],
    ["EXPO_PUBLIC_DISPATCH_PHONE", "", "is missing"],
    ["EXPO_PUBLIC_DISPATCH_PHONE", "201-555-236", "is not a phone number"],
    ["EXPO_PUBLIC_DISPATCH_PHONE", "call us", "is not a phone number"],
    ["EXPO_PUBLIC_DISPATCH_PHONE", "+18005550142", "is a fictional 555-01xx number"],
    ["EXPO_PUBLIC_DISPATCH_SMS", "(401) 555-0199", "is a fictional 555-01xx number"],
    ["EXPO_PUBLIC_API_URL", "http://api.example.com", "must be an https:// address"],
    ["EXPO_PUBLIC_API_URL", undefined, "must be an https:// address"],
    ["EXPO_PUBLIC_MAPBOX_TOKEN", "sk.secret", "must be a public token"],
  ])("refuses %s=%s, which %s", (name, value, cause) => {
    expect(() => readConfig({ ...READY, [name]: value })).toThrow(`${name} ${cause}`);
  });
});

it("gives a development build its own name, and needs no settings for it", () => {
  expect(readConfig({ APP_VARIANT: "development" }).name).toBe("Fairlead Dev");
});
