export function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`index ${index} is out of range 0..${elements.length - 1}`);
  }
  return element;
}

/** Returns the integers from 0 to `count - 1`. */
export function createRange(count: number): number[] {
  return [...Array(count).keys()];
}

/** Returns `count` evenly spaced elements, including the first and the last. */
export function selectEvenly<Element>(elements: readonly Element[], count: number): Element[] {
  const stride = (elements.length - 1) / (count - 1);
  return createRange(count).map((index) => getElement(elements, Math.round(index * stride)));
}
