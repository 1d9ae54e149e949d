import type { Checkpoint, SpeedZone } from "../records/event";
import type { Position } from "../records/fields";
import type { CheckpointStatus } from "../trip/checkpoints";

/** What a map draws, whichever map it is. */
export interface Scene {
  route: Position[];
  driven: Position[];
  /** The zone that the car is in. */
  zone: SpeedZone | null;
  markers: { checkpoint: Checkpoint; status: CheckpointStatus }[];
  finish: Position;
  car: Position | null;
}
