import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatEffort } from '@/components/EffortPicker';
import { perceivedEffortRange, type SessionHeader } from '@/domain/session/session';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Card, ListCard } from '@/ui/Card';
import { Column, Row } from '@/ui/Flex';
import { ListRow } from '@/ui/ListRow';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

function EffortMeter({ effort }: { effort: number }): ReactElement {
  const { t } = useTranslation();
  const label = t('workout.measures.effort');
  return (
    <Column gap="sm">
      <Row justify="space-between" wraps>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Text variant="secondaryStrong">{formatEffort(t, effort)}</Text>
      </Row>
      <ProgressBar label={label} fraction={effort / perceivedEffortRange.max} />
    </Column>
  );
}

/** The perceived effort and the note, or a link to enter them. */
export function SessionFeedbackCard({ session }: { session: SessionHeader }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: sessionId, perceivedEffort, note } = session;
  if (perceivedEffort === null && note === null) {
    return (
      <ListCard>
        <ListRow
          title={t('history.detail.addFeedback')}
          titleVariant="body"
          onPress={() => navigation.navigate('EditSession', { sessionId })}
        />
      </ListCard>
    );
  }
  return (
    <Card>
      {perceivedEffort !== null && <EffortMeter effort={perceivedEffort} />}
      {note !== null && (
        <Column gap="xs">
          <Text variant="label" color="textMuted">
            {t('history.form.note')}
          </Text>
          <Text selectable>{note}</Text>
        </Column>
      )}
    </Card>
  );
}
