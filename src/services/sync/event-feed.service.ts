import { openRoadbook } from "../../domain/course/roadbook";
import type { RallyEvent } from "../../domain/records/event";
import { MalformedRecordError } from "../../domain/records/read-record";
import { saveEdition, type Edition } from "../../storage/course";
import type { RallyContext } from "../context";
import { detach } from "../detach";
import type { Subscriptions } from "./subscriptions";

/** Follows what the organiser publishes: a postponement, a `dnf`, a new edition of the course. */
interface EventFeed {
  /** Downloads the course unless the phone holds the latest edition that it knows of. */
  updateCourse: () => Promise<void>;
}

export function followEvent(
  context: RallyContext,
  subscriptions: Subscriptions,
  stored: Edition | undefined,
): EventFeed {
  const { api, vault, event: store, tripId } = context;
  let heldVersion = stored?.version;
  let latest = store.getState().event;
  let downloading: Promise<void> | null = null;

  async function download(): Promise<void> {
    try {
      const { event, course } = await api.event.readCourse(latest);
      saveEdition(vault, { version: event.courseVersion, course });
      heldVersion = event.courseVersion;
      store.setState({ event, roadbook: openRoadbook(course), malformed: null });
    } catch (error) {
      if (error instanceof MalformedRecordError) {
        // Downloading the same edition again would only fail again.
        heldVersion = latest.courseVersion;
        store.setState({ malformed: error.message });
      }
      throw error;
    } finally {
      downloading = null;
    }
  }

  async function updateCourse(): Promise<void> {
    if (heldVersion !== latest.courseVersion) await (downloading ??= download());
  }

  function hear(event: RallyEvent): void {
    latest = event;
    const { name, startAt, startWindowMin } = event;
    const held = store.getState().event;
    // The finish and the length belong to the course, and change only together with it.
    store.setState(
      event.courseVersion === held.courseVersion
        ? { event, malformed: null }
        : { event: { ...held, name, startAt, startWindowMin } },
    );
    detach("update the course", updateCourse());
  }

  subscriptions.add(api.feeds.event(latest.id), hear);
  subscriptions.add(api.feeds.participant(tripId), (participant) =>
    store.setState({ participant }),
  );
  return { updateCourse };
}
