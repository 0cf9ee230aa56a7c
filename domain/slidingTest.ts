/**
 * One cycle's days, joined end to end: 1 where an attack starts, and 0 elsewhere. The row that is
 * tested takes up `rowDays` neighbouring days of the ring.
 */
export type Ring = { marks: Uint8Array; rowDays: number };

/** `chances[0]` is the chance of the count `least`, and so on upwards. */
type Distribution = { least: number; chances: Float64Array };

const CERTAINLY_ZERO: Distribution = { least: 0, chances: Float64Array.of(1) };
const NEGLIGIBLE = 1e-12;
/** The bell curve is drawn this many standard deviations to each side. */
const BELL_REACH = 7;
/** About 40 like cycles reach this, and from there the bell curve's p is right to 0.001. */
const BELL_UNEVENNESS = 0.05;

const withoutEmptyEnds = (least: number, chances: Float64Array): Distribution => {
  let first = 0;
  let last = chances.length - 1;
  while (chances[first]! < NEGLIGIBLE) first++;
  while (chances[last]! < NEGLIGIBLE) last--;
  return { least: least + first, chances: chances.subarray(first, last + 1) };
};

/** How many marks land in the row, over every turn of the ring. */
const slide = ({ marks, rowDays }: Ring): Distribution => {
  const days = marks.length;
  const chances = new Float64Array(rowDays + 1);
  let count = 0;
  for (let day = 0; day < rowDays; day++) count += marks[day]!;
  for (let turn = 0; turn < days; turn++) {
    chances[count]! += 1 / days;
    count += marks[(turn + rowDays) % days]! - marks[turn]!;
  }
  return withoutEmptyEnds(0, chances);
};

const convolve = (a: Distribution, b: Distribution): Distribution => {
  const chances = new Float64Array(a.chances.length + b.chances.length - 1);
  for (let i = 0; i < a.chances.length; i++) {
    for (let j = 0; j < b.chances.length; j++) chances[i + j]! += a.chances[i]! * b.chances[j]!;
  }
  return withoutEmptyEnds(a.least + b.least, chances);
};

/** The shape of the cycles' total. It is uneven where a few cycles give most of its spread. */
const shapeOfTotal = (cycles: readonly Distribution[]) => {
  let [mean, variance, third, fourth, squaredVariances] = [0, 0, 0, 0, 0];
  for (const { least, chances } of cycles) {
    const middle = chances.reduce((sum, chance, index) => sum + chance * index, 0);
    let ownVariance = 0;
    for (let index = 0; index < chances.length; index++) {
      const distance = index - middle;
      const square = chances[index]! * distance * distance;
      ownVariance += square;
      third += square * distance;
      fourth += square * distance * distance;
    }
    mean += least + middle;
    variance += ownVariance;
    squaredVariances += ownVariance * ownVariance;
  }
  return {
    mean,
    deviation: Math.sqrt(variance),
    skewness: third / variance ** 1.5,
    kurtosis: (fourth - 3 * squaredVariances) / variance ** 2,
    unevenness: variance === 0 ? Infinity : fourth / variance ** 2,
  };
};

/** The normal curve, corrected for skewness and kurtosis (an Edgeworth series). */
const bellCurve = (shape: ReturnType<typeof shapeOfTotal>): Distribution => {
  const { mean, deviation, skewness, kurtosis } = shape;
  const least = Math.floor(mean - BELL_REACH * deviation);
  const chances = new Float64Array(Math.ceil(2 * BELL_REACH * deviation) + 2).map((_, index) => {
    const z = (least + index - mean) / deviation;
    const correction =
      (skewness / 6) * (z ** 3 - 3 * z) +
      (kurtosis / 24) * (z ** 4 - 6 * z ** 2 + 3) +
      (skewness ** 2 / 72) * (z ** 6 - 15 * z ** 4 + 45 * z ** 2 - 15);
    const normal = Math.exp(-(z ** 2) / 2) / (deviation * Math.sqrt(2 * Math.PI));
    return normal * Math.max(0, 1 + correction);
  });
  return { least, chances };
};

/**
 * The chance that more than `seen` starts land in the row when each cycle's attacks are slid round
 * that cycle, plus half the chance of exactly `seen`. Sliding keeps runs and bad weeks whole, where
 * a test that takes days as independent would mistake them for a pattern.
 */
export const slidingTest = (rings: readonly Ring[], seen: number) => {
  const cycles = rings.map(slide);
  const shape = shapeOfTotal(cycles);
  // Convolving takes longer with every cycle, and the total of many is bell-shaped anyway.
  const { least, chances } =
    shape.unevenness < BELL_UNEVENNESS ? bellCurve(shape) : cycles.reduce(convolve, CERTAINLY_ZERO);
  const weightOf = (count: number) => (count > seen ? 1 : count === seen ? 0.5 : 0);
  return chances.reduce((p, chance, index) => p + chance * weightOf(least + index), 0);
};
