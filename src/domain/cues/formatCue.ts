import { includesNextPhrase, type Cue, type Phrase, type SegmentTitle } from './cue';
import { englishVocabulary } from './englishVocabulary';
import { koreanVocabulary } from './koreanVocabulary';
import type { Vocabulary } from './vocabulary';
import { getExercise } from '../exercise/catalog';
import type { Language } from '../language';
import type { Settings } from '../settings/settings';
import { convertFromKm } from '../units/distance';
import { roundToDigits } from '../units/numbers';
import { convertFromKg } from '../units/weight';

type SpeechSettings = Pick<Settings, 'voiceLanguage' | 'distanceUnit' | 'weightUnit'>;

const vocabularies: Record<Language, Vocabulary> = { en: englishVocabulary, ko: koreanVocabulary };

function formatTitle({ kind, exerciseId, target }: SegmentTitle, settings: SpeechSettings): string {
  const { voiceLanguage } = settings;
  const { segmentKinds, namesTreadmillInterval } = vocabularies[voiceLanguage];
  const name =
    exerciseId === null ? segmentKinds[kind] : getExercise(exerciseId).name[voiceLanguage];
  if (target === null) return name;

  const hasGenericName = exerciseId === null && (kind === 'work' || kind === 'steady');
  const omitsName = hasGenericName && (target.type === 'effort' || !namesTreadmillInterval);
  const targetText = formatPhrase(target, settings);
  return omitsName ? targetText : `${name}, ${targetText}`;
}

export function formatPhrase(phrase: Phrase, settings: SpeechSettings): string {
  const { voiceLanguage, distanceUnit, weightUnit } = settings;
  const vocabulary = vocabularies[voiceLanguage];
  switch (phrase.type) {
    case 'title':
      return formatTitle(phrase.title, settings);
    case 'next':
      return vocabulary.formatNext(formatTitle(phrase.title, settings));
    case 'upcomingExercise':
      return vocabulary.formatUpcomingExercise(formatTitle(phrase.title, settings));
    case 'count':
      return vocabulary.formatCount(phrase.count);
    case 'reps':
      return vocabulary.formatReps(phrase.repCount);
    case 'duration':
      return vocabulary.formatDuration(phrase.durationSec);
    case 'rest':
      return phrase.durationSec === null
        ? vocabulary.segmentKinds.rest
        : vocabulary.formatRest(phrase.durationSec);
    case 'set':
    case 'round': {
      const ordinal = phrase.position.index + 1;
      const isLast = ordinal === phrase.position.count;
      return vocabulary.formatRepeat(phrase.type, isLast ? 'last' : ordinal);
    }
    case 'speed': {
      const speed = roundToDigits(convertFromKm(phrase.speedKmh, distanceUnit), 1);
      return vocabulary.formatSpeed(speed, distanceUnit);
    }
    case 'incline':
      return vocabulary.formatIncline(roundToDigits(phrase.inclinePct, 1));
    case 'cadence':
      return vocabulary.formatCadence(phrase.cadenceRpm);
    case 'weight': {
      const weight = roundToDigits(convertFromKg(phrase.weightKg, weightUnit), 1);
      return vocabulary.formatWeight(weight, weightUnit);
    }
    case 'effort':
      return vocabulary.intensities[phrase.intensity];
    default:
      return vocabulary.fixedPhrases[phrase.type];
  }
}

function formatSentence(phrase: Phrase, settings: SpeechSettings): string {
  const text = formatPhrase(phrase, settings);
  return phrase.type === 'count' ? text : text.charAt(0).toUpperCase() + text.slice(1);
}

/** The utterance of `cue`, with every number as words. */
export function formatCue(cue: Cue, settings: SpeechSettings): string {
  const text = cue.phrases.map((phrase) => formatSentence(phrase, settings)).join('. ');
  return cue.phrases.length > 1 && !includesNextPhrase(cue) ? `${text}.` : text;
}
