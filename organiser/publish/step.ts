/** One thing that publishing would change. It is safe to interrupt and to repeat. */
export interface Step {
  sentence: string;
  run: (onProgress: (share: number) => void) => Promise<unknown>;
}
