import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { useState } from "react";
import { AppState } from "react-native";
import type { SavedLocation } from "@/locations/savedLocations";
import type { Services, Sql } from "@/services";
import { AppProviders } from "@/shell/AppProviders";
import { launch } from "@/shell/launch";
import { upgradeSchema } from "@/storage/migrations";
import type { AppSettings } from "@/storage/settings";
import { FIXED_ANSWERS, fixedBackend, type Answers } from "../../../dev/backend/fixedBackend";
import { newPhone, type Phone } from "../../../dev/phone/phone";
import { standInServices } from "../../../dev/phone/standInServices";
import { memorySql } from "./memorySql";

/** A Tuesday afternoon for which NOAA's table for Newport is known. */
export const NOW = "2024-07-09T15:58:00-04:00";

interface Start {
  at?: string;
  phone?: Partial<Phone>;
  answers?: Answers;
  services?: Partial<Services>;
  /** What is already stored. The welcome has been seen unless this says otherwise. */
  settings?: Partial<AppSettings>;
  locations?: SavedLocation[];
  sql?: Sql;
}

let quit = () => {};
const appStateListeners = new Set<(state: string) => void>();

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(() => quit());

/** Starts the whole app at a route, on the same stand-ins as the preview. */
export async function openApp(url: string, start: Start = {}) {
  quit();
  jest.setSystemTime(new Date(start.at ?? NOW));
  const phone = newPhone(start.phone);
  const sql = start.sql ?? (await storageWith(start));
  const answers: Answers = { ...FIXED_ANSWERS, ...start.answers };
  const requests: string[] = [];
  const services = {
    ...standInServices(phone, {
      apiUrl: "https://api.test",
      fetch: (address, options) => {
        requests.push(address.replace("https://api.test", ""));
        return fixedBackend(answers)(address, options);
      },
      openDatabase: async () => sql,
      pictureUri: "file:///plain.jpg",
      snapshot: async () => "file:///stamped.jpg",
    }),
    ...start.services,
  };

  // `renderRouter` resets the fake timers, so the app's own must start after that.
  let stop: () => void;
  function Wrapper({ children }) {
    useState(() => void (stop = launch(services)));
    return <AppProviders services={services}>{children}</AppProviders>;
  }
  const view = renderRouter("src/app", {
    initialUrl: url,
    wrapper: Wrapper,
  });
  quit = () => {
    view.unmount();
    stop();
    jest.clearAllTimers();
    quit = () => {};
  };
  await settle();

  return {
    phone,
    answers,
    requests,
    pathname: view.getPathname,
    rows: (table: string) => sql.getAllAsync(`SELECT * FROM ${table}`, []),
    /** A cold start with what is stored now. */
    restart: (nextUrl: string, next: Start = {}) => openApp(nextUrl, { ...next, sql }),
  };
}

async function storageWith({ settings, locations = [] }: Start) {
  const sql = memorySql();
  await upgradeSchema(sql);
  for (const [name, value] of Object.entries({ hasSeenWelcome: true, ...settings })) {
    await sql.runAsync("INSERT INTO settings VALUES (?, ?)", [name, JSON.stringify(value)]);
  }
  for (const [order, { id, kind, name, region, lat, lon, stationId }] of locations.entries()) {
    const values = [id, kind, name, region, lat, lon, stationId, order, NOW];
    await sql.runAsync("INSERT INTO savedLocations VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)", values);
  }
  return sql;
}

/** Lets reads, requests and the renders that follow them finish. Each can start the next. */
export async function settle() {
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Lets time pass, with every timer firing. */
export async function wait(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await settle();
}

/** Moves the clock on without living through each second between. */
export async function skipTo(iso: string) {
  jest.setSystemTime(Date.parse(iso));
  await wait(1000);
}

export async function returnToApp() {
  for (const state of ["background", "active"]) {
    await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
  }
  await settle();
}

export async function tap(name: string | RegExp, role = "button") {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
  await settle();
}

export async function typeInto(label: string | RegExp, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  await settle();
}

let isFailureExpected = false;

/** For a test of a failure, which the app rightly logs. In any other test, logging is a failure. */
export function allowLoggedErrors() {
  isFailureExpected = true;
}

const logged = jest.fn();

beforeEach(() => {
  isFailureExpected = false;
  logged.mockClear();
  for (const level of ["log", "warn", "error"])
    jest.spyOn(console, level).mockImplementation(logged);
});

afterEach(() => {
  if (!isFailureExpected) expect(logged).not.toHaveBeenCalled();
});
