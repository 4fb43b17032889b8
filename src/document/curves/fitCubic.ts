export interface Samples {
  timesMs: number[];
  values: number[];
}

/**
 * How far each inner control point lies above the chord. The control points
 * are at one and two thirds of the time, which makes value a cubic of time.
 */
export interface CubicFit {
  firstOffset: number;
  secondOffset: number;
}

const MIN_DETERMINANT = 1e-12;

function solveLeastSquares(
  {timesMs, values}: Samples,
  fromIndex: number,
  toIndex: number,
): CubicFit {
  const startMs = timesMs[fromIndex];
  const startValue = values[fromIndex];
  const spanMs = timesMs[toIndex] - startMs;
  const rise = values[toIndex] - startValue;
  let firstSquares = 0;
  let secondSquares = 0;
  let crossProducts = 0;
  let firstProjection = 0;
  let secondProjection = 0;
  for (let index = fromIndex + 1; index < toIndex; index++) {
    const fraction = (timesMs[index] - startMs) / spanMs;
    const firstWeight = 3 * fraction * (1 - fraction) * (1 - fraction);
    const secondWeight = 3 * fraction * fraction * (1 - fraction);
    const residual = values[index] - startValue - rise * fraction;
    firstSquares += firstWeight * firstWeight;
    secondSquares += secondWeight * secondWeight;
    crossProducts += firstWeight * secondWeight;
    firstProjection += firstWeight * residual;
    secondProjection += secondWeight * residual;
  }
  const determinant =
    firstSquares * secondSquares - crossProducts * crossProducts;
  if (determinant < MIN_DETERMINANT) {
    return {firstOffset: 0, secondOffset: 0};
  }
  return {
    firstOffset:
      (firstProjection * secondSquares - secondProjection * crossProducts) /
      determinant,
    secondOffset:
      (secondProjection * firstSquares - firstProjection * crossProducts) /
      determinant,
  };
}

/**
 * Fits a cubic through the two end samples. Returns null if it misses a sample
 * between them by more than `maxError`.
 */
export function fitCubic(
  samples: Samples,
  fromIndex: number,
  toIndex: number,
  maxError: number,
): CubicFit | null {
  const {timesMs, values} = samples;
  const startMs = timesMs[fromIndex];
  const spanMs = timesMs[toIndex] - startMs;
  if (spanMs === 0) {
    return null;
  }
  const fit = solveLeastSquares(samples, fromIndex, toIndex);
  const {firstOffset, secondOffset} = fit;
  const startValue = values[fromIndex];
  const rise = values[toIndex] - startValue;
  for (let index = fromIndex + 1; index < toIndex; index++) {
    const fraction = (timesMs[index] - startMs) / spanMs;
    const remainder = 1 - fraction;
    const chordOffset =
      3 *
      fraction *
      remainder *
      (remainder * firstOffset + fraction * secondOffset);
    const error = rise * fraction + chordOffset - (values[index] - startValue);
    if (!(error <= maxError && error >= -maxError)) {
      return null;
    }
  }
  return fit;
}
