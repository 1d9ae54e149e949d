import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";

import stored from "../unit/services/fixtures/format-1.json";

// The production entry on a phone in mid-trip. Only the native side and the network are mocks.

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-constants", () => ({
  expoConfig: {
    extra: { firebase: { apiKey: "key", projectId: "demo-entry", appId: "app" }, mapPlatforms: [] },
  },
}));
jest.mock("expo-task-manager");
jest.mock("expo-location");
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: async () => undefined,
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("firebase/firestore", () => ({
  ...jest.requireActual("firebase/firestore"),
  onSnapshot: () => () => undefined,
}));
jest.mock("react-native-mmkv", () => ({
  createMMKV(options) {
    const file = jest.requireActual("react-native-mmkv").createMMKV(options);
    for (const entry of Object.entries(
      jest.requireActual("../unit/services/fixtures/format-1.json").disk[options.id],
    ))
      file.set(...entry);
    return file;
  },
}));

const committed = [];
let metresNorth = stored.km * 1000;

/** Drives back south at 90 km/h, into the 50 zone. No timer ever fires. */
async function deliver(seconds) {
  const [[, task]] = defineTask.mock.calls;
  for (let n = 0; n < seconds; n++) {
    jest.setSystemTime(Date.now() + 1000);
    metresNorth -= 25;
    const coords = { latitude: 47 + metresNorth / 111_195, longitude: 8, speed: 25, accuracy: 4 };
    await task({ data: { locations: [{ timestamp: Date.now(), coords }] }, error: null });
  }
}

beforeAll(async () => {
  jest.useFakeTimers({
    now: stored.now,
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
  const granted = { granted: true, android: { accuracy: "fine" } };
  for (const ask of [
    Location.getForegroundPermissionsAsync,
    Location.getBackgroundPermissionsAsync,
    Notifications.getPermissionsAsync,
  ])
    ask.mockResolvedValue(granted);
  for (const call of [Location.hasServicesEnabledAsync, Location.startLocationUpdatesAsync])
    call.mockResolvedValue(true);
  global.fetch = async (url, { body, headers }) => {
    if (url.includes(":commit"))
      committed.push(
        ...JSON.parse(body).writes.map(({ update }) => ({
          ...update,
          token: headers.Authorization,
        })),
      );
    return { ok: true, json: async () => ({ users: [{ localId: "ada" }] }) };
  };
  const stsTokenManager = {
    accessToken: "token",
    refreshToken: "refresh",
    expirationTime: stored.now + 3_600_000,
  };
  await AsyncStorage.setItem(
    "firebase:authUser:key:[DEFAULT]",
    JSON.stringify({ uid: "ada", emailVerified: true, isAnonymous: false, stsTokenManager }),
  );
  jest.requireActual("../../index");
});

test("with no screen and frozen timers, points are stored, alerts sound and uploads go out", async () => {
  await deliver(70);

  const posted = Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
  expect(posted.find(({ identifier }) => identifier === "speed")).toMatchObject({
    content: {
      title: "Approaching 50 km/h zone limit",
      sound: true,
      interruptionLevel: "timeSensitive",
    },
    trigger: { channelId: "alert" },
  });
  expect(posted.find(({ identifier }) => identifier === "watchdog").trigger.seconds).toBe(300);
  const points = committed.filter(({ name }) => name.includes("/trips/car-ada/trackPoints/"));
  expect(points.length).toBeGreaterThanOrEqual(stored.pendingPoints + 60);
  expect(points.at(-1)).toMatchObject({
    token: "Bearer token",
    fields: { speedKmh: { integerValue: "90" } },
  });
});

test("location updates are started for the defined task, with none of the defaults that stop them", () => {
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    defineTask.mock.calls[0][0],
    expect.objectContaining({
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
    }),
  );
});

test("a delivery that is only an error does no harm", async () => {
  await expect(
    defineTask.mock.calls[0][1]({ data: null, error: { message: "denied" } }),
  ).resolves.toBeUndefined();
});

test("the screens then open on the trip, and recording outlives a screen that crashes", async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  expect(await screen.findByText("Over the limit")).toBeTruthy();

  jest.spyOn(console, "error").mockImplementation();
  jest.spyOn(jest.requireActual("../../src/i18n/figures").figures, "km").mockImplementation(() => {
    throw new Error("A bug in a screen");
  });
  await act(() => deliver(8));
  expect(screen.getByText("This screen stopped working")).toBeTruthy();
  const before = committed.length;
  await act(() => deliver(20));
  expect(committed.length).toBeGreaterThanOrEqual(before + 20);
});
