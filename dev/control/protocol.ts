import { z } from "zod";

/** What the browser and the control server say to each other. */
export const setupSchema = z.object({
  ports: z.object({ auth: z.int(), firestore: z.int() }),
  /** Changes when the emulators start afresh, which makes what the browser has stored meaningless. */
  runId: z.string(),
});

export const recordingSchema = z.object({
  id: z.string(),
  email: z.string(),
  deliveries: z.array(
    z.object({
      at: z.number(),
      fix: z.object({
        ts: z.number(),
        lat: z.number(),
        lng: z.number(),
        speedKmh: z.number().nullable(),
        accuracyM: z.number(),
      }),
    }),
  ),
});
export type Recording = z.output<typeof recordingSchema>;
