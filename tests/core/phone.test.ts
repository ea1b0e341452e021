import { formatPhone, toDialable } from "@fairlead/core/phone";

describe("toDialable", () => {
  it.each(["(401) 555-0101", " 401.555.0101 ", "1-401-555-0101", "+1 401 555 0101"])(
    "reads %j as North American",
    (typed) => {
      expect(toDialable(typed)).toBe("+14015550101");
    },
  );

  it("keeps another country's code", () => {
    expect(toDialable("+44 20 7946 0958")).toBe("+442079460958");
  });

  it.each(["", "555-0101", "401-555-0101 ext. 2", "call 401-555-0101", "4015550101 / 4015550102"])(
    "refuses %j",
    (typed) => {
      expect(toDialable(typed)).toBeNull();
    },
  );
});

describe("formatPhone", () => {
  it("leaves the country code off a North American number", () => {
    expect(formatPhone("+14015550101")).toBe("(401) 555-0101");
  });

  it("shows any other with its code", () => {
    expect(formatPhone("+442079460958")).toBe("+44 20 7946 0958");
  });
});
