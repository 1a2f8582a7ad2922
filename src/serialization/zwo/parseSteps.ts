import type { XmlElement } from './parseXml';
import {
  readCadence,
  readLength,
  readMidpoint,
  readNumber,
  readPower,
  readRepeatCount,
  throwMissingAttribute,
  type StepElement,
} from './stepAttributes';
import { getExcerpt, ZwoError } from './zwoError';
import { races, type ZwoPhase, type ZwoStep } from './zwoWorkout';

/** On-screen messages and camera changes, which take no time. */
const annotationNames = ['textevent', 'textnotification', 'gameplayevent'];

/** For the steps that prescribe no power. */
const assumedPowers = { freeRide: 0.7, ftpTest: 1, maxEffort: 1.2 };

function readActiveCadence(element: StepElement): number | null {
  return readCadence(element, 'Cadence') ?? readMidpoint(element, 'Cadence', readCadence);
}

function readSteadyPhase(element: StepElement, assumedPower?: number): ZwoPhase {
  return {
    length: readLength(element, 'Duration'),
    power:
      assumedPower ??
      readPower(element, 'Power') ??
      readMidpoint(element, 'Power', readPower) ??
      throwMissingAttribute(element, 'Power'),
    powerDelta: 0,
    cadenceRpm: readActiveCadence(element),
    incline: readNumber(element, 'Incline') ?? 0,
  };
}

/** Despite their names, `PowerLow` is the power at the start and `PowerHigh` at the end. */
function readRampPhase(element: StepElement): ZwoPhase {
  const startPower = readPower(element, 'PowerLow');
  const endPower = readPower(element, 'PowerHigh');
  if (startPower === null || endPower === null) return readSteadyPhase(element);
  const meanPower = (startPower + endPower) / 2;
  return { ...readSteadyPhase(element, meanPower), powerDelta: endPower - startPower };
}

/** Exporters disagree on the order of a cooldown's two powers, but it always descends. */
function readCooldownPhase(element: StepElement): ZwoPhase {
  const phase = readRampPhase(element);
  return { ...phase, powerDelta: -Math.abs(phase.powerDelta) };
}

function readIntervalPhase(element: StepElement, prefix: 'On' | 'Off'): ZwoPhase {
  return {
    length: readLength(element, `${prefix}Duration`),
    power:
      readPower(element, `${prefix}Power`) ??
      readMidpoint(element, `Power${prefix}`, readPower) ??
      throwMissingAttribute(element, `${prefix}Power`),
    powerDelta: 0,
    cadenceRpm:
      prefix === 'On' ? readActiveCadence(element) : readCadence(element, 'CadenceResting'),
    incline: readNumber(element, `${prefix}Incline`) ?? readNumber(element, 'Incline') ?? 0,
  };
}

function throwUnknownStep({ tagName }: XmlElement, stepNumber: number): never {
  throw new ZwoError({ code: 'unknownStep', stepNumber, tagName: getExcerpt(tagName) });
}

function readPhases(element: StepElement): ZwoPhase[] {
  switch (element.name) {
    case 'steadystate':
    case 'solidstate':
      return [readSteadyPhase(element)];
    case 'warmup':
    case 'ramp':
      return [readRampPhase(element)];
    case 'cooldown':
      return [readCooldownPhase(element)];
    case 'intervalst':
      return [readIntervalPhase(element, 'On'), readIntervalPhase(element, 'Off')];
    case 'freeride': {
      const isFtpTest = element.attributes.ftptest === '1';
      return [readSteadyPhase(element, isFtpTest ? assumedPowers.ftpTest : assumedPowers.freeRide)];
    }
    case 'maxeffort':
      return [readSteadyPhase(element, assumedPowers.maxEffort)];
    default:
      return throwUnknownStep(element, element.stepNumber);
  }
}

function isStep(element: XmlElement): boolean {
  return !annotationNames.includes(element.name);
}

function parseStep(element: StepElement): ZwoStep {
  const { name, stepNumber } = element;
  const phases = readPhases(element).filter((phase) => phase.length > 0);
  const nestedStep = element.children.find(isStep);
  if (nestedStep !== undefined) throwUnknownStep(nestedStep, stepNumber);
  return {
    stepNumber,
    kind: name === 'warmup' || name === 'cooldown' ? name : 'main',
    repeatCount: readRepeatCount(element),
    // Not validated, because cycling files carry arbitrary values in this attribute.
    race: races[Number.parseInt(element.attributes.pace ?? '', 10)] ?? null,
    phases,
  };
}

/** Reads the children of `<workout>`, omitting steps of length 0. */
export function parseSteps(workout: XmlElement): ZwoStep[] {
  return workout.children
    .filter(isStep)
    .map((element, index) => parseStep({ ...element, stepNumber: index + 1 }))
    .filter((step) => step.phases.length > 0);
}
