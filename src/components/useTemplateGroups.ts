import { groupBy } from '@/domain/groupBy';
import type { Enrollment } from '@/domain/program/enrollment';
import { programsById } from '@/domain/program/programsById';
import type { Template } from '@/domain/template/template';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { useEnrollments } from '@/queries/programs';

export interface ProgramGroup {
  enrollmentId: string;
  title: string;
  templates: Template[];
}

interface TemplateGroups {
  ownTemplates: Template[];
  /** Newest enrollment first. */
  programGroups: ProgramGroup[];
}

/** Separates the user's own templates from those that each program enrollment created. */
export function useTemplateGroups(templates: readonly Template[]): TemplateGroups {
  const { language } = useTranslation();
  const { formatDate } = useDateFormatters();
  const { data: enrollments = [] } = useEnrollments();
  const templatesByEnrollmentId = groupBy(templates, (template) => template.enrollmentId);

  function getTitle({ id, programId, createdAt }: Enrollment): string {
    const isRepeated = enrollments.some(
      (other) => other.programId === programId && other.id !== id,
    );
    return joinDetails(
      programsById[programId].name[language],
      isRepeated ? formatDate(createdAt, 'shortMonthDayYear') : null,
    );
  }

  return {
    ownTemplates: templatesByEnrollmentId.get(null) ?? [],
    programGroups: enrollments
      .map((enrollment) => ({
        enrollmentId: enrollment.id,
        title: getTitle(enrollment),
        templates: templatesByEnrollmentId.get(enrollment.id) ?? [],
      }))
      .filter((group) => group.templates.length > 0),
  };
}
