import { convertFromKm, convertToKm, type DistanceUnit } from './distance';
import { isInRange, normalizeNumberText, type NumberRange } from './numbers';
import { speedRanges } from './speed';

/** Whole seconds per km or per mile. */
export function getPaceSec(speedKmh: number, unit: DistanceUnit): number {
  // The mph to km/h round trip leaves a floating-point error that would round an exact half
  // second (562.5 s at 6.4 mph) in either direction.
  const speed = Number(convertFromKm(speedKmh, unit).toPrecision(12));
  return Math.round(3600 / speed);
}

export function getSpeedKmhForPace(paceSec: number, unit: DistanceUnit): number {
  return convertToKm(3600 / paceSec, unit);
}

/** Valid typed paces: 2:24–60:00 per km, which is 3:52–96:34 per mile. */
export function getPaceRangeSec(unit: DistanceUnit): NumberRange {
  return { min: getPaceSec(speedRanges.km.max, unit), max: getPaceSec(speedRanges.km.min, unit) };
}

// Minutes, then optionally exactly two digits of seconds. The separator is optional because
// number pads have no colon; the curly quotes come from iOS smart punctuation.
const pacePattern = /^(\d{1,2})[:.,'’]?(?:([0-5]\d)(?:["”]|'')?)?$/;

/** Reads `530`, `5:30`, `5.30` and `5'30"` as 330 and `5` as 300. Returns null if invalid. */
export function parsePaceSec(text: string, unit: DistanceUnit): number | null {
  const match = pacePattern.exec(normalizeNumberText(text));
  if (match === null) return null;
  const paceSec = Number(match[1]) * 60 + Number(match[2] ?? 0);
  return isInRange(paceSec, getPaceRangeSec(unit)) ? paceSec : null;
}
