import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePlayerState, useWorkoutRunner } from '@/activeWorkout/useActiveWorkout';
import { useSaveWorkout } from '@/activeWorkout/useSaveWorkout';
import { EffortPicker } from '@/components/EffortPicker';
import { PersonalRecordList } from '@/components/PersonalRecordList';
import { SessionItemList } from '@/components/SessionItemList';
import { SessionStatistics } from '@/components/SessionStatistics';
import type { SummaryInput } from '@/domain/player/playerState';
import { isValidNote, sessionLimits } from '@/domain/session/limits';
import type { Session } from '@/domain/session/session';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { Row } from '@/ui/Flex';
import { FormScrollView, ScreenFooter } from '@/ui/Screen';
import { TextField } from '@/ui/TextField';
import { showToast } from '@/ui/toast';
import { useSingleFlight } from '@/ui/useSingleFlight';

import { SummaryHeader } from './SummaryHeader';
import { TemplateUpdateCard } from './TemplateUpdateCard';

function SessionResults({ session }: { session: Session }): ReactElement {
  return (
    <>
      <SessionStatistics session={session} />
      <PersonalRecordList session={session} />
      <SessionItemList session={session} />
    </>
  );
}

interface SessionSummaryProps {
  session: Session;
  onDiscard: () => void;
}

/** The input is part of the player state instead of a form, so that it survives termination. */
export function SessionSummary({ session, onDiscard }: SessionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const state = usePlayerState();
  const { dispatch } = useWorkoutRunner();
  const saveMutation = useSaveWorkout(() => showToast(t('summary.saved')));
  const { perceivedEffort, note } = state.summaryInput;
  const noteError = isValidNote(note)
    ? undefined
    : t('history.form.lengthError', { max: sessionLimits.noteLength.max });
  const saveWorkout = useSingleFlight(async () => {
    if (state.status === 'finished') await saveMutation.mutateAsync();
  });

  function editSummary(changes: Partial<SummaryInput>): void {
    dispatch({ type: 'editSummary', changes });
  }

  return (
    <>
      <FormScrollView>
        <SummaryHeader state={state} outcome={session.status} />
        <SessionResults session={session} />
        <TemplateUpdateCard
          state={state}
          onChange={(value) => editSummary({ shouldUpdateTemplate: value })}
        />
        <EffortPicker
          value={perceivedEffort}
          onChange={(value) => editSummary({ perceivedEffort: value })}
        />
        <TextField
          title={t('history.form.note')}
          placeholder={t('history.form.notePlaceholder')}
          initialValue={note}
          isMultiline
          errorMessage={noteError}
          onChange={(value) => editSummary({ note: value })}
        />
      </FormScrollView>
      <ScreenFooter>
        <FieldError message={saveMutation.isError ? t('common.writeFailed') : undefined} />
        <Row gap="md" wraps>
          <Button
            title={t('summary.discard')}
            variant="secondary"
            onPress={onDiscard}
            style={styles.discardButton}
          />
          <Button
            title={t('common.save')}
            isDisabled={noteError !== undefined}
            onPress={saveWorkout}
            style={styles.saveButton}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ discardButton: { flexGrow: 1 }, saveButton: { flexGrow: 12 } });
