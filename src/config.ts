import Constants from "expo-constants";
import { z } from "zod";

// app.config.ts reads the environment when the app is built, and leaves the result here.
const needs = (name: string): z.ZodString => z.string({ error: name }).min(1, { error: name });

const configSchema = z.object({
  firebase: z.object({
    apiKey: needs("FIREBASE_API_KEY"),
    projectId: needs("FIREBASE_PROJECT_ID"),
    appId: needs("FIREBASE_APP_ID"),
  }),
  /** The platforms that this build has a Google Maps key for. */
  mapPlatforms: z.array(z.string()),
});

export function readConfig(): z.output<typeof configSchema> {
  const { data, error } = configSchema.safeParse(Constants.expoConfig?.extra);
  if (error)
    throw new Error(
      `This build was made without ${error.issues.map(({ message }) => message).join(", ")}. See .env.example.`,
    );
  return data;
}
