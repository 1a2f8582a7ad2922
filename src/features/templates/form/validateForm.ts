import type { TFunction } from 'i18next';
import type { z } from 'zod';

import { getExercise } from '@/domain/exercise/catalog';
import type { Settings } from '@/domain/settings/settings';
import { maxStagesDurationSec, templateLimits } from '@/domain/template/limits';
import type { TemplateDefinition } from '@/domain/template/template';
import { templateDefinitionSchema } from '@/domain/template/templateSchema';

import { fieldNames, getFieldTitle } from './fieldTexts';
import type { FormValues } from './formValues';
import { getGroupTitle } from './groups';
import { parseFormValues } from './parseFormValues';

interface FormValidation {
  /** Null while a number is invalid. It can break other rules, such as the total duration. */
  definition: TemplateDefinition | null;
  /** What the user must do before saving, by the path of each rule that is broken. */
  errors: Record<string, string>;
}

/** Parses the form in the displayed units and applies the storage rules to the result. */
export function validateForm(t: TFunction, values: FormValues, settings: Settings): FormValidation {
  function getItemTitles(): string[] {
    if (values.type === 'tabata') return [];
    if (values.type === 'strength') {
      return values.items.map((item) => getExercise(item.exerciseId).name[settings.appLanguage]);
    }
    return [
      ...(values.warmup === null ? [] : [t('workout.segmentKinds.warmup')]),
      ...values.groups.map((group) => getGroupTitle(t, values.groups, group)),
      t('workout.segmentKinds.cooldown'),
    ];
  }

  function describeIssue({ path, code }: z.core.$ZodIssue, itemTitles: string[]): string {
    const [rootName, itemIndex] = path;
    const fieldName = fieldNames.find((name) => name === path.at(-1));
    if (fieldName !== undefined) {
      const field = getFieldTitle(t, values.type, fieldName);
      return typeof itemIndex === 'number'
        ? t('templates.saveBlockers.itemField', { field, item: itemTitles[itemIndex] })
        : t('templates.saveBlockers.field', { field });
    }
    if (rootName === 'name') return t('templates.saveBlockers.name');
    if (code === 'too_small') return t('templates.saveBlockers.noExercises');
    if (code === 'too_big') {
      const limitKey = rootName === 'stages' ? 'templates.stageLimit' : 'templates.exerciseLimit';
      return t(limitKey, templateLimits.itemCount);
    }
    // The menus offer no edit that breaks a rule of the stage structure, so only this one remains.
    return t('templates.saveBlockers.tooLong', { hourCount: maxStagesDurationSec / 3600 });
  }

  const definition = parseFormValues(values, settings);
  const { error } = templateDefinitionSchema.safeParse(definition);
  if (error === undefined) return { definition, errors: {} };

  const itemTitles = getItemTitles();
  const hasInvalidNumber = error.issues.some((issue) => issue.code === 'invalid_type');
  return {
    definition: hasInvalidNumber ? null : definition,
    errors: Object.fromEntries(
      error.issues.map((issue) => [issue.path.join('.'), describeIssue(issue, itemTitles)]),
    ),
  };
}
