import { z } from "zod";

import { absentAsNull, instant, recordId } from "./fields";

const statusSchema = z.enum(["registered", "started", "finished", "dnf"]);
export type ParticipantStatus = z.output<typeof statusSchema>;

export const participantSchema = z.object({
  id: recordId,
  userId: recordId,
  eventId: recordId,
  displayName: z.string().min(1),
  carNumber: z.int(),
  vehicleModel: z.string(),
  checklistDoneAt: absentAsNull(instant),
  status: statusSchema,
  /**
   * The trip's `retiredAt` that the server has already turned into `dnf`. A retirement acts once,
   * so reinstating a car is only a change of `status`.
   */
  retiredAt: absentAsNull(instant),
  /** Checkpoints that the organiser counts as reached although no point shows it. */
  creditedCheckpointIds: z.array(recordId).default([]),
});
export type Participant = z.output<typeof participantSchema>;

/** A new row's rank, for the few seconds until the board is next ranked. */
export const UNRANKED = 0;

export const leaderboardRowSchema = z.object({
  participantId: recordId,
  eventId: recordId,
  rank: z.int(),
  carNumber: z.int(),
  displayName: z.string(),
  kmDone: z.number().nonnegative(),
  penaltyPoints: z.int(),
  updatedAt: instant,
  status: statusSchema.default("started"),
  missedCheckpoints: z.int().nonnegative().default(0),
  elapsedS: absentAsNull(z.number()),
  lastPointAt: absentAsNull(instant),
});
export type LeaderboardRow = z.output<typeof leaderboardRowSchema>;

/** Its id is the user's id, which lets the rules refuse that user's writes with one lookup. */
export const deletionRequestSchema = z.object({
  id: recordId,
  userId: recordId,
  createdAt: instant,
  state: z.enum(["pending", "done"]),
});
export type DeletionRequest = z.output<typeof deletionRequestSchema>;
