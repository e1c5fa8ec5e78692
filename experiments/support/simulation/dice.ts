import fc from 'fast-check';

export function createDice(seed) {
  const [draws] = fc.sample(fc.infiniteStream(fc.nat(), { noHistory: true }), {
    seed,
    numRuns: 1,
    unbiased: true,
  });
  const between = (least, most) => least + (draws.next().value % (most - least + 1));
  return {
    between,
    oneIn: (count) => between(1, count) === 1,
    pick: (choices) => choices[between(0, choices.length - 1)],
  };
}
