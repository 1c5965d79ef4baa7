import { remember } from './remember';

/**
 * Stands in for a smooth but costly function: calls it only at multiples of `step`, and answers
 * from the polynomial through the nearest `points` samples.
 */
export function sampledCurve(
  exact: (x: number) => number,
  step: number,
  points: number,
): (x: number) => number {
  const sample = remember((index) => exact(index * step));

  const newtonCoefficients = remember((first) => {
    const found: number[] = [];
    for (let index = 0; index < points; index++) {
      let difference = sample(first + index);
      for (let order = 0; order < index; order++) {
        difference = (difference - (found[order] ?? 0)) / (index - order);
      }
      found.push(difference);
    }
    return found;
  });

  // A search asks about the same stretch several times running.
  let lastFirst = NaN;
  let coefficients: number[] = [];

  return (x) => {
    const first = Math.floor(x / step) - points / 2 + 1;
    if (first !== lastFirst) coefficients = newtonCoefficients((lastFirst = first));
    const offset = x / step - first;
    let value = 0;
    for (let order = points - 1; order >= 0; order--) {
      value = value * (offset - order) + (coefficients[order] ?? 0);
    }
    return value;
  };
}
