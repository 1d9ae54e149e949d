import { setImmediate as settle } from "node:timers/promises";

import { createStore } from "zustand/vanilla";

import { emptyDisk, shelvesOn } from "../../dev/phone/memory-shelves";
import { createHandset, standInPhone } from "../../dev/phone/stand-in";
import { positionAtKm } from "../../src/domain/course/route";
import { untyped } from "../../src/domain/log/typed";
import { createRuntime } from "../../src/runtime";
import { fakeServer } from "./fake-server";
import { checkpoint, courseThrough, T0, zone } from "./roads";

export { settle };

/** 10 km north, with a 50 zone from km 1 to 3 and checkpoints at km 4 and 5. */
export const TEN_KM = courseThrough(
  [
    [0, 0],
    [0, 10_000],
  ],
  {
    zones: [zone("village", 50, 1000, 3000)],
    checkpoints: [checkpoint("first", 4005), checkpoint("second", 5005, { order: 2 })],
  },
);

/** The real runtime on a stand-in phone whose disk and login outlive a restart. */
export function testPhone(server = fakeServer(TEN_KM), disk = emptyDisk()) {
  const handset = createHandset({ now: T0 });
  const login = createStore(() => null);
  let standIn;
  let life = { alive: false };

  const phone = {
    server,
    disk,
    handset,
    login,
    runtime: undefined,
    km: 0,
    /** Runs before each write to the disk, and may throw or kill the app. */
    beforeWrite: () => undefined,
    get alive() {
      return life.alive;
    },
    get gate() {
      return phone.runtime.session.store.getState().gate;
    },
    get rally() {
      return phone.gate.rally;
    },
    get log() {
      return phone.rally.log.getState();
    },
    get drive() {
      return phone.rally.drive.getState();
    },
    get sync() {
      return phone.rally.sync.getState();
    },
    get now() {
      return handset.getState().now;
    },
    points: () => [...phone.rally.history.points()],
    sounded: (id) =>
      handset
        .getState()
        .sounded.filter((notice) => notice.id === id)
        .map(({ title }) => title),
    tray: () => handset.getState().tray.map(({ id }) => id),

    kill() {
      life.alive = false;
    },
    async restart() {
      phone.kill();
      const thisLife = (life = { alive: true });
      const whileAlive =
        (act) =>
        (...args) =>
          thisLife.alive ? act(...args) : new Promise(() => undefined);
      const mortal = (part) =>
        Object.fromEntries(Object.entries(part).map(([name, act]) => [name, whileAlive(act)]));
      standIn = standInPhone(handset, {
        openShelf(name) {
          const shelf = shelvesOn(disk)(name);
          const write = (act) =>
            whileAlive((...args) => (phone.beforeWrite(), whileAlive(act)(...args)));
          return { ...shelf, set: write(shelf.set), remove: write(shelf.remove) };
        },
      });
      const { device } = standIn;
      const api = server.connect({
        login,
        alive: () => thisLife.alive,
        signal: () => handset.getState().signal,
        now: device.now,
      });
      phone.runtime = createRuntime(
        { ...device, locator: mortal(device.locator), notifier: mortal(device.notifier) },
        api,
      );
      await settle();
    },
    async set(change) {
      handset.setState(change);
      await settle();
    },
    async signIn(email = "ada") {
      if (!phone.alive) await phone.restart();
      await phone.runtime.session.signIn(email, "");
      await settle();
      return phone;
    },
    async start() {
      await phone.signIn();
      phone.rally.marshal.completeChecklist();
      phone.rally.marshal.start();
      await settle();
      return phone;
    },
    async second(fix?) {
      const delivered = fix && standIn.delivering();
      standIn.tick(phone.now + 1000, delivered || !phone.alive);
      if (delivered && phone.alive) void phone.runtime.deliver([{ ...fix, ts: phone.now }]);
      await settle();
    },
    /** Drives on along the route, with a fix every second. */
    async go(speedKmh, seconds) {
      for (let n = 0; n < seconds; n++) {
        phone.km += speedKmh / 3600;
        await phone.second({
          ...positionAtKm(server.course.route, phone.km),
          speedKmh,
          accuracyM: 5,
        });
      }
    },
    async wait(seconds) {
      for (let n = 0; n < seconds; n++) await phone.second();
    },
    charge: (id, pctAfter = "80", [startAt, endAt] = [phone.now - 1000, phone.now]) =>
      phone.rally.logbook.saveCharge(id, {
        startAt: untyped(startAt),
        endAt: untyped(endAt),
        pctBefore: "0",
        pctAfter,
        kwhAdded: "",
      }),
  };
  return phone;
}
