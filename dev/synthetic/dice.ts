import { unsafeUniformIntDistribution } from "pure-rand/distribution/UnsafeUniformIntDistribution";
import { xoroshiro128plus } from "pure-rand/generator/XoroShiro";

export interface Dice {
  between: (least: number, most: number) => number;
  chance: (probability: number) => boolean;
  /** Bell-shaped around 0, with this standard deviation. */
  noise: (deviation: number) => number;
}

const FACES = 2 ** 30;

export function seededDice(seed: number): Dice {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds begin alike until the generator has jumped.
  generator.unsafeJump?.();
  const roll = (): number => unsafeUniformIntDistribution(0, FACES - 1, generator) / FACES;
  return {
    between: (least, most) => least + roll() * (most - least),
    chance: (probability) => roll() < probability,
    noise: (deviation) => (roll() + roll() + roll() - 1.5) * 2 * deviation,
  };
}
