import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

import { createIdGenerator, type IdGenerator } from '@/services/id-generator';

export interface Random {
  /** Both bounds are inclusive. */
  drawInteger(minimum: number, maximum: number): number;
  drawBoolean(probability: number): boolean;
  /** Returns a value in `(-amplitude, amplitude)` from a triangular distribution. */
  drawNoise(amplitude: number): number;
  drawItem<Item>(items: readonly Item[]): Item;
  /** The ids have the app's own format, so that stored and compressed sizes are realistic. */
  createId: IdGenerator;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  return {
    drawInteger: (minimum, maximum) => uniformInt(generator, minimum, maximum),
    drawBoolean: (probability) => uniformFloat64(generator) < probability,
    drawNoise: (amplitude) => (uniformFloat64(generator) - uniformFloat64(generator)) * amplitude,
    drawItem: (items) => items[uniformInt(generator, 0, items.length - 1)]!,
    createId: createIdGenerator((buffer) => buffer.set(buffer.map(() => generator.next()))),
  };
}
