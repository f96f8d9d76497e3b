import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** A seeded source of random values for sample data, simulations and benchmarks. */
export function createRandom(seed) {
  const generator = mersenne(seed);

  /** Returns a number in [0, 1). */
  function generateFloat() {
    return uniformFloat64(generator);
  }

  /** Returns an integer from `minimum` to `maximum`, inclusive. */
  function generateInteger(minimum, maximum) {
    return minimum + Math.floor(generateFloat() * (maximum - minimum + 1));
  }

  function generateBoolean(probability = 0.5) {
    return generateFloat() < probability;
  }

  function pickItem(items) {
    return items[generateInteger(0, items.length - 1)];
  }

  /** Returns `count` distinct items. */
  function pickItems(items, count) {
    const remainingItems = [...items];
    return Array.from(
      { length: count },
      () => remainingItems.splice(generateInteger(0, remainingItems.length - 1), 1)[0],
    );
  }

  return { generateBoolean, generateFloat, generateInteger, pickItem, pickItems };
}
