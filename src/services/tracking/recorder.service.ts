import { z } from "zod";

import { advanceDrive, closeDrive, type Advance } from "../../domain/drive/advance";
import { tripTime } from "../../domain/drive/clock";
import type { Fix } from "../../domain/drive/fix";
import { readInstruments } from "../../domain/drive/reading";
import { beginDrive, driveSchema, type Drive, type Handover } from "../../domain/drive/state";
import { openCell } from "../../storage/cell";
import { openTrack, tailAfterChunks, tailSchema, type Track } from "../../storage/track";
import type { RallyContext } from "../context";

export interface Recorder {
  track: Track;
  /** The time on the trip's timeline. */
  now: () => number;
  /** Starts recording from where the trip has got to, and says from when. */
  begin: (handover: Handover) => number;
  /**
   * Takes a fix. `note` is given what happened before it is committed, and must be safe to repeat:
   * an app killed in between then loses nothing.
   */
  take: (fix: Fix, note: (advance: Advance) => void) => Advance;
  /** Completes the track, and says when it ended. */
  end: () => number;
}

const headSchema = z.object({ drive: driveSchema, tail: tailSchema }).nullable();

export function openRecorder(context: RallyContext): Recorder {
  const { device, event, log, standings, drive: instruments } = context;
  const chunks = context.vault.within("own");
  const head = openCell(context.vault, "recorder", headSchema, null, ["recorder"]);
  let tail = head.get()?.tail ?? tailAfterChunks(chunks);
  const track = openTrack(chunks, () => tail);

  function show(drive: Drive): void {
    instruments.setState({ reading: readInstruments(event.getState().roadbook, drive) });
  }

  function commit({ drive, points }: Pick<Advance, "drive" | "points">): void {
    tail = track.extended(points);
    head.set({ drive, tail });
    show(drive);
  }

  /** If the saved state cannot be read, the drive goes on from the last full chunk. */
  function current(): Drive {
    const saved = head.get();
    if (saved) return saved.drive;
    const [point = null] = track.slice(tail.count - 1, tail.count);
    const reached = log.getState().stages.map(({ checkpointId }) => checkpointId);
    return beginDrive(device.now(), {
      point,
      km: standings.getState().ownRow?.kmDone ?? 0,
      reached,
    });
  }

  function now(): number {
    const clock = head.get()?.drive.clock;
    return clock ? tripTime(clock, device.now()) : device.now();
  }

  if (head.get()) show(current());

  return {
    track,
    now,

    begin(handover) {
      const drive = beginDrive(device.now(), handover);
      commit({ drive, points: [] });
      return drive.clock.lastTs + 1;
    },

    take(fix, note) {
      const before = current();
      const advance = advanceDrive(event.getState().roadbook, before, fix, device.now());
      note(advance);
      if (advance.drive !== before) commit(advance);
      return advance;
    },

    end() {
      const closed = closeDrive(current());
      commit(closed);
      return Math.max(now(), closed.drive.clock.lastTs + 1);
    },
  };
}
