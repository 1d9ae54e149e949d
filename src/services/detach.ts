/** Lets a side errand run on its own. If it fails, that is logged and recording goes on. */
export function detach(errand: string, work: Promise<unknown>): void {
  work.catch((error: unknown) => console.warn(`Could not ${errand}`, error));
}
