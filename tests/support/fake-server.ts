import { isDeepStrictEqual } from "node:util";

import { outgoingSchema } from "../../src/domain/records/outgoing";
import { pointSchema, trackPointSchema, tripSchema } from "../../src/domain/records/trip";
import { T0 } from "./roads";

/**
 * Firebase as the services see it, for tests that need thousands of runs or faults on demand. It
 * keeps the rules that the outbox depends on; the real rules have their own tests.
 */
export function fakeServer(course) {
  const documents = new Map();
  const event = {
    id: "event",
    name: "Test event",
    startAt: T0,
    startWindowMin: 30,
    finishLat: course.route.lat.at(-1),
    finishLng: course.route.lng.at(-1),
    routeLengthKm: course.route.kmMark.at(-1),
    courseVersion: 1,
    routeVersion: null,
  };
  const participantOf = (userId) => ({
    id: `car-${userId}`,
    userId,
    eventId: "event",
    displayName: userId,
    carNumber: 7,
    vehicleModel: "Test car",
    checklistDoneAt: null,
    status: "registered",
    retiredAt: null,
    creditedCheckpointIds: [],
  });
  const listeners = new Set();

  function allowed({ path, data }) {
    const old = documents.get(path);
    if (data.tripId && !documents.has(`trips/${data.tripId}`)) return false;
    if (!old || isDeepStrictEqual(old, data) || data.checklistDoneAt)
      return !server.refuses(path, data);
    if (old.state === "finished" || server.refuses(path, data)) return false;
    return isDeepStrictEqual(old.stints, data.stints)
      ? data.revision > old.revision
      : data.stints.length > old.stints.length;
  }

  const server = {
    event,
    course,
    participantOf,
    documents,
    requests: [],
    refuses: () => false,
    /** Stands between the phone and the commit. */
    network: async (commit) => commit(),
    list: (name, tripId = "car-ada") =>
      [...documents].flatMap(([path, data]) =>
        path.startsWith(`trips/${tripId}/${name}/`) ? data : [],
      ),
    points: () =>
      server
        .list("trackPoints")
        .map((point) => pointSchema.parse(point))
        .sort((a, b) => a.ts - b.ts),
    trip: (tripId = "car-ada") => tripSchema.safeParse(documents.get(`trips/${tripId}`)).data,
    emit: (feed, data) =>
      [...listeners]
        .filter(({ name }) => name === feed)
        .forEach(({ listener }) => listener.onData(data)),
    openFeeds: () => [...listeners].map(({ name }) => name),

    /** One running app's connection. `phone` says whether it has signal, a login, and life. */
    connect(phone) {
      const online =
        (answer) =>
        async (...args) => {
          if (!phone.signal()) throw new Error("No signal");
          return answer(...args);
        };
      const feed = (name) => () => (listener) => {
        const entry = {
          name,
          listener: { onData: (data) => phone.alive() && listener.onData(data) },
        };
        listeners.add(entry);
        return () => listeners.delete(entry);
      };
      async function send(ownerId, writes) {
        if (!phone.alive() || !phone.signal() || phone.login.getState()?.userId !== ownerId)
          return "unanswered";
        server.requests.push({ at: phone.now(), writes });
        return server.network(() => {
          if (!writes.every(allowed)) return "refused";
          for (const { path, data } of writes) documents.set(path, data);
          return "accepted";
        });
      }
      return {
        login: {
          watch(listener) {
            const tell = () => phone.alive() && listener(phone.login.getState());
            phone.login.subscribe(tell);
            queueMicrotask(tell);
          },
          signIn: async (email) => phone.login.setState({ userId: email, email }, true),
          signOut: async () => phone.login.setState(null, true),
        },
        event: {
          readEnrolments: online((userId) => [
            { event: server.event, participant: participantOf(userId) },
          ]),
          readCourse: online(() => ({ event: server.event, course: server.course })),
        },
        history: {
          readTrip: online((tripId) => {
            const trip = server.trip(tripId);
            const entries = ["stage", "charge", "break", "gap"].flatMap((kind) =>
              server
                .list(`${kind}s`, tripId)
                .map((record) => outgoingSchema.parse({ kind, record })),
            );
            const lastPoint = server.points().at(-1) ?? null;
            return trip
              ? { trip, entries, lastPoint, kmDone: (lastPoint?.distanceM ?? 0) / 1000 }
              : null;
          }),
          readPoints: online((tripId, after, before = Infinity) =>
            server
              .list("trackPoints", tripId)
              .map((point) => trackPointSchema.parse(point))
              .filter(({ ts }) => ts > after && ts < before)
              .sort((a, b) => a.ts - b.ts)
              .slice(0, 60),
          ),
        },
        uploads: { send, sendOnce: (ownerId, write) => send(ownerId, [write]) },
        feeds: {
          ...Object.fromEntries(
            ["event", "participant", "trip", "penalties", "row", "board"].map((name) => [
              name,
              feed(name),
            ]),
          ),
          reconnect: async () => undefined,
        },
      };
    },
  };
  return server;
}
