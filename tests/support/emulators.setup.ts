import { aimAdminAt, startEmulators } from "../../dev/emulators/emulators";

export default async function setup() {
  const { ports, logPath, stop } = await startEmulators();
  aimAdminAt(ports);
  process.env.LONGWATT_EMULATOR_LOG = logPath;
  return stop;
}
