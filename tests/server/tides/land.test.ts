import { isOnLand } from "@fairlead/server/tides/land";

it.each([
  ["Lake Winnipesaukee", 43.6, -71.33],
  ["Lake Michigan", 43.5, -87],
  ["the Caspian Sea", 42, 50.5],
  ["Chukotka, west of 180°", 67, 178],
  ["Chukotka, east of 180°", 67, -178],
  ["Antarctica", -78, 100],
])("counts %s as land", (_name, lat, lon) => {
  expect(isOnLand({ lat, lon })).toBe(true);
});

it.each([
  ["Rhode Island Sound", 41.2, -71.2],
  ["the Norwegian Sea, level with where Asia crosses 180°", 67, 0],
  ["the Coral Sea, level with where Fiji crosses 180°", -16.52, 155],
])("counts %s as sea", (_name, lat, lon) => {
  expect(isOnLand({ lat, lon })).toBe(false);
});
