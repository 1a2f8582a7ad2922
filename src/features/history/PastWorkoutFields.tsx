import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutList from 'lucide-react-native/icons/layout-list';
import { useState, type ReactElement } from 'react';

import { DatePickerSheet } from '@/components/DatePickerSheet';
import { TemplatePicker } from '@/components/TemplatePicker';
import { TemplateTypeTile } from '@/components/TemplateTypeTile';
import { useTemplateSummary } from '@/components/useTemplateSummary';
import { templateTypes, type Template } from '@/domain/template/template';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { useSettings } from '@/queries/settings';
import { useTemplates } from '@/queries/templates';
import { useFirstWeekday } from '@/services/useFirstWeekday';
import { useToday } from '@/services/useToday';
import { Button } from '@/ui/Button';
import { ListCard } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { TextField } from '@/ui/TextField';

import { createTemplateValues, type PastWorkoutValues } from './pastWorkoutValues';

interface TemplateRowProps {
  template: Template;
  onPress: (() => void) | undefined;
}

function TemplateRow({ template: { definition }, onPress }: TemplateRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={definition.name}
      subtitle={useTemplateSummary(definition).subtitle}
      label={t('history.form.changeTemplate', { name: definition.name })}
      leading={<TemplateTypeTile type={definition.type} />}
      onPress={onPress}
    />
  );
}

interface PastWorkoutFieldsProps {
  values: PastWorkoutValues;
  nameError: string | undefined;
  /** False for a plan entry, which determines the template. */
  canChangeTemplate: boolean;
  onChange: (changes: Partial<PastWorkoutValues>) => void;
}

/** Asks which workout was done, and on which day. */
export function PastWorkoutFields(props: PastWorkoutFieldsProps): ReactElement {
  const { values, nameError, canChangeTemplate, onChange } = props;
  const { template, type, localDate } = values;
  const { t } = useTranslation();
  const { formatDate, formatRelativeDay } = useDateFormatters();
  const { distanceUnit } = useSettings();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const hasTemplates = useTemplates().data?.length !== 0;
  const [openPicker, setOpenPicker] = useState<'template' | 'date' | null>(null);
  const dateText = formatDate(localDate, 'shortMonthDayYear');

  function selectTemplate(selectedTemplate: Template | null): void {
    setOpenPicker(null);
    if (selectedTemplate?.id === template?.id) return;
    onChange(createTemplateValues(selectedTemplate, distanceUnit));
  }

  return (
    <>
      <ListCard>
        {template !== null && (
          <TemplateRow
            template={template}
            onPress={canChangeTemplate ? () => setOpenPicker('template') : undefined}
          />
        )}
        {template === null && hasTemplates && (
          <ListRow
            title={t('history.form.chooseTemplate')}
            subtitle={t('history.form.chooseTemplateHint')}
            leading={<IconTile icon={LayoutList} />}
            onPress={() => setOpenPicker('template')}
          />
        )}
        <ListRow
          title={formatRelativeDay(localDate, today) ?? formatDate(localDate, 'weekday')}
          subtitle={dateText}
          label={t('history.form.date')}
          leading={<IconTile icon={CalendarDays} />}
          onPress={() => setOpenPicker('date')}
        />
      </ListCard>
      {template === null && (
        <>
          <SegmentedControl
            label={t('history.form.type')}
            options={templateTypes}
            getTitle={(option) => t(`workout.types.${option}`)}
            value={type}
            onChange={(selectedType) => onChange({ type: selectedType })}
          />
          <TextField
            title={t('history.form.name')}
            initialValue={values.name}
            onChange={(name) => onChange({ name })}
            placeholder={t(`workout.types.${type}`)}
            errorMessage={nameError}
          />
        </>
      )}
      {openPicker === 'template' && (
        <TemplatePicker
          title={t('history.form.chooseTemplate')}
          onSelect={selectTemplate}
          onClose={() => setOpenPicker(null)}
          footer={
            <Button
              title={t('history.form.withoutTemplate')}
              variant="secondary"
              onPress={() => selectTemplate(null)}
            />
          }
        />
      )}
      {openPicker === 'date' && (
        <DatePickerSheet
          title={t('history.form.date')}
          value={localDate}
          today={today}
          maxDate={today}
          firstWeekday={firstWeekday}
          onSelect={(date) => onChange({ localDate: date })}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </>
  );
}
