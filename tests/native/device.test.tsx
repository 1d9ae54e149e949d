import { fireEvent, render, screen } from "@testing-library/react-native";
import * as Battery from "expo-battery";
import * as Location from "expo-location";

import { GoogleMap } from "../../src/device/GoogleMap";
import { createPhone } from "../../src/device/phone";

jest.mock("expo-location");
jest.mock("expo-battery");

const phone = createPhone("demo");
const fine = { granted: true, android: { accuracy: "fine" } };
const [askable, refused] = [
  { granted: false, canAskAgain: true },
  { granted: false, canAskAgain: false },
];

test.each([
  ["granted", true, fine, fine],
  ["granted", true, { granted: true, ios: { accuracy: "full" } }, fine],
  ["servicesOff", false, refused, refused],
  ["denied", true, askable, askable],
  ["blocked", true, refused, askable],
  ["foregroundOnly", true, fine, askable],
  ["blocked", true, fine, refused],
  ["approximate", true, { granted: true, android: { accuracy: "coarse" } }, fine],
  ["approximate", true, { granted: true, ios: { accuracy: "reduced" } }, fine],
])("location access is %s (%#)", async (access, enabled, foreground, background) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(enabled);
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
  expect(await phone.locator.readAccess()).toBe(access);
});

test.each([
  ["CHARGING", true],
  ["FULL", true],
  ["NOT_CHARGING", true],
  ["UNPLUGGED", false],
  ["UNKNOWN", false],
])("a battery that is %s", async (state, charging) => {
  Battery.getBatteryStateAsync.mockResolvedValue(Battery.BatteryState[state]);
  expect(await phone.readPower()).toMatchObject({ charging });
});

describe("the Google map", () => {
  const place = (lat) => ({ lat, lng: 8 });
  const marker = (id, status) => ({ checkpoint: { id, name: id, ...place(47.1) }, status });
  const scene = {
    route: [place(47), place(48)],
    driven: [place(47)],
    zone: null,
    markers: [marker("a", "reached"), marker("b", "next")],
    finish: place(48),
    car: null,
  };
  const props = {
    scene,
    viewport: { centre: place(47), widthM: 3000 },
    footroom: 90,
    onMove: jest.fn(),
    onSelect: jest.fn(),
  };
  const children = () => screen.toJSON().children;

  test("keeps the same children as the zone and the car come and go", () => {
    render(<GoogleMap {...props} />);
    const before = children().map(({ type }) => type);
    expect(screen.toJSON().props.provider).toBe("google");
    expect(screen.getByLabelText("Your position").props.opacity).toBe(0);

    screen.rerender(
      <GoogleMap
        {...props}
        scene={{ ...scene, car: place(47.5), zone: { polygon: [place(1), place(2), place(3)] } }}
      />,
    );
    expect(children().map(({ type }) => type)).toEqual(before);
    expect(children()[0].props.coordinates.map(({ latitude }) => latitude)).toEqual([1, 2, 3]);
    expect(screen.getByLabelText("Your position").props).toMatchObject({
      opacity: 1,
      coordinate: { latitude: 47.5 },
      tracksViewChanges: false,
    });
  });

  test("reports taps and the driver's own moves, but not its animations", () => {
    render(<GoogleMap {...props} />);
    fireEvent.press(screen.getByLabelText("a, Reached"));
    expect(props.onSelect).toHaveBeenCalledWith("a");
    for (const isGesture of [false, true]) {
      fireEvent(
        screen.getByLabelText("Map of the route"),
        "regionChangeComplete",
        { latitude: 0, longitude: 9, longitudeDelta: 0.01 },
        { isGesture },
      );
    }
    expect(props.onMove.mock.calls).toEqual([
      [{ centre: { lat: 0, lng: 9 }, widthM: expect.closeTo(1113, 0) }],
    ]);
  });
});
