import { raiseStage } from "../../dev/browser/stage";

export default async function setup() {
  const stage = await raiseStage();
  process.env.LONGWATT_URL = stage.url;
  return stage.stop;
}
