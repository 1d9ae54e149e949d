import { supervise } from "../programs";
import { exportBundle } from "./export";

supervise(async () => {
  for (const platform of ["android", "ios"] as const) {
    const { megabytes, sources } = await exportBundle(platform);
    const strays = sources.filter((source) =>
      /^\/(dev|bench|tests|organiser|functions)\//.test(source),
    );
    if (!sources.includes("/src/runtime.ts"))
      throw new Error(`The ${platform} bundle does not list the app's own files.`);
    if (strays.length > 0)
      throw new Error(`The ${platform} bundle must not contain:\n${strays.join("\n")}`);
    console.log(`${platform}: ${megabytes.toFixed(2)} MB, and nothing from dev/`);
  }
});
