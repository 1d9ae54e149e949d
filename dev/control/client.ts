import { DEV_PORTS, HOST } from "../emulators/address";

// Taken before the simulator puts its signal switch in front of fetch.
const send = globalThis.fetch.bind(globalThis);

export async function askControl(path: string, body?: ArrayBuffer): Promise<unknown> {
  const port = new URLSearchParams(location.search).get("control") ?? DEV_PORTS.control;
  const response = await send(`http://${HOST}:${Number(port)}/${path}`, { method: "POST", body });
  if (!response.ok) throw new Error(await response.text());
  return response.json();
}
