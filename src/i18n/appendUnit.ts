/** Uses a no-break space, so that a line never ends between a value and its unit. */
export function appendUnit(value: string | number, unit: string): string {
  return `${value}\u00A0${unit}`;
}
