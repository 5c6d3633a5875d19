import fc from "fast-check";

/** Returns a generator of random choices, which are the same for the same `seed`. */
export function createRandom(seed) {
    const [numbers] = fc.sample(fc.infiniteStream(fc.nat()), {
        seed,
        numRuns: 1,
        unbiased: true,
    });
    const pickInteger = (min, max) =>
        min + (numbers.next().value % (max - min + 1));

    return {
        pickInteger,
        pickItem: items => items[pickInteger(0, items.length - 1)],
        pickBoolean: (probability = 0.5) =>
            pickInteger(0, 999) < 1000 * probability,
    };
}
