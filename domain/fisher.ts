/**
 * One-sided Fisher exact mid-p: how likely it is that `drawn` of `population` days hold at least
 * `hits` of its `marked` days, with the observed count weighed by half.
 */
export const fisherMidP = (population: number, marked: number, drawn: number, hits: number) => {
  const fewest = Math.max(0, drawn + marked - population);
  const most = Math.min(drawn, marked);
  const likeliest = Math.floor(((drawn + 1) * (marked + 1)) / (population + 2));
  const stepUp = (count: number) =>
    ((marked - count) * (drawn - count)) /
    ((count + 1) * (population - marked - drawn + count + 1));

  // Weights are relative to the likeliest count, so ten years of days cannot overflow them.
  let total = 0;
  let tail = 0;
  const add = (count: number, weight: number) => {
    total += weight;
    if (count >= hits) tail += count === hits ? weight / 2 : weight;
  };
  for (let count = likeliest, weight = 1; count <= most && weight > 0; count++) {
    add(count, weight);
    weight *= stepUp(count);
  }
  for (let count = likeliest - 1, weight = 1; count >= fewest && weight > 0; count--) {
    weight /= stepUp(count);
    add(count, weight);
  }
  return tail / total;
};
