export type ZwoProblem =
  | { code: 'fileTooLarge' | 'unreadableFile' | 'emptyFile' | 'notZwo' | 'malformedXml' }
  | { code: 'noSteps' | 'distanceBasedRide' }
  | { code: 'unsupportedSport' | 'unsupportedDurationType'; value: string }
  | { code: 'unknownStep'; stepNumber: number; tagName: string }
  | { code: 'missingAttribute'; stepNumber: number; attribute: string }
  | { code: 'invalidAttribute'; stepNumber: number; attribute: string; value: string }
  | { code: 'stepTooShort'; stepNumber: number }
  | {
      code: 'cadenceOutOfRange' | 'inclineOutOfRange' | 'speedOutOfRange';
      stepNumber: number;
      /** In rpm, percent, or the unit in which the reference speed was entered. */
      value: number;
    }
  | { code: 'workoutTooLong' }
  | { code: 'tooManyStages'; stageCount: number };

const maxExcerptLength = 30;

/** Limits file content that an error message quotes. */
export function getExcerpt(text: string): string {
  return text.length > maxExcerptLength ? `${text.slice(0, maxExcerptLength)}…` : text;
}

export class ZwoError extends Error {
  readonly problem: ZwoProblem;

  constructor(problem: ZwoProblem) {
    super(`ZWO import failed: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}

export type ZwoResult<Value> =
  { value: Value; problem: null } | { value: null; problem: ZwoProblem };

/** Converts a `ZwoError` to a result. Any other error is a defect and propagates. */
export function catchZwoError<Value>(getValue: () => Value): ZwoResult<Value> {
  try {
    return { value: getValue(), problem: null };
  } catch (error) {
    if (error instanceof ZwoError) return { value: null, problem: error.problem };
    throw error;
  }
}
