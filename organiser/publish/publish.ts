import type { EventPlan } from "../course/plan";
import type { Server } from "../server/connect";
import { carSteps } from "./cars";
import { courseSteps } from "./course";
import type { Step } from "./step";

/** What differs between the plan and the server. Nothing is written until a step is run. */
export async function comparePlan(
  server: Server,
  plan: EventPlan,
  linksPath: string,
): Promise<{ steps: Step[]; notes: string[] }> {
  const [course, cars] = await Promise.all([
    courseSteps(server.db, plan),
    plan.entrants && carSteps(server, plan.id, plan.entrants, linksPath),
  ]);
  return { steps: [...course, ...(cars?.steps ?? [])], notes: cars?.notes ?? [] };
}
