import type { Settings } from '../settings/settings';
import type { RunningDefinition } from '../template/template';
import { convertFromKm, convertToKm, type DistanceUnit } from '../units/distance';
import { clampToRange, roundToDigits } from '../units/numbers';
import { speedRanges } from '../units/speed';

export interface PersonalSpeeds {
  walkSpeedKmh: number;
  easyRunSpeedKmh: number;
}

/** One of the user's speeds, a multiple of the easy running speed, or a fixed speed in km/h. */
export type SpeedTarget = 'walk' | 'easyRun' | { easyRunFactor: number } | number;

/** The defaults are a brisk walk and a jog that most beginners can hold for a minute. */
export function getPersonalSpeeds(settings: Partial<Settings>): PersonalSpeeds {
  return {
    walkSpeedKmh: settings.walkSpeedKmh ?? 5,
    easyRunSpeedKmh: settings.easyRunSpeedKmh ?? 8,
  };
}

export function hasPersonalSpeeds(settings: Settings): boolean {
  return settings.walkSpeedKmh !== null && settings.easyRunSpeedKmh !== null;
}

/** A multiple is rounded to 0.1 in `unit`, so that a treadmill can be set to it. */
export function resolveSpeedKmh(
  target: SpeedTarget,
  speeds: PersonalSpeeds,
  unit: DistanceUnit,
): number {
  if (typeof target === 'number') return target;
  if (target === 'walk') return speeds.walkSpeedKmh;
  if (target === 'easyRun') return speeds.easyRunSpeedKmh;
  const speed = convertFromKm(speeds.easyRunSpeedKmh * target.easyRunFactor, unit);
  return convertToKm(clampToRange(roundToDigits(speed, 1), speedRanges[unit]), unit);
}

/** An interval at any other speed was edited by the user and keeps that speed. */
export function replacePersonalSpeeds(
  definition: RunningDefinition,
  previousSpeeds: PersonalSpeeds,
  nextSpeeds: PersonalSpeeds,
): RunningDefinition {
  const replacements = new Map([
    [previousSpeeds.walkSpeedKmh, nextSpeeds.walkSpeedKmh],
    [previousSpeeds.easyRunSpeedKmh, nextSpeeds.easyRunSpeedKmh],
  ]);
  const stages = definition.stages.map((stage) => ({
    ...stage,
    intervals: stage.intervals.map((interval) => ({
      ...interval,
      speedKmh: replacements.get(interval.speedKmh) ?? interval.speedKmh,
    })),
  }));
  return { ...definition, stages };
}
