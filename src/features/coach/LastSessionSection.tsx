import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SessionRow } from '@/components/SessionRow';
import type { LocalDate } from '@/domain/plan/localDate';
import type { SessionHeader } from '@/domain/session/session';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { ListCard } from '@/ui/Card';
import { SectionHeader } from '@/ui/SectionHeader';

import type { CoachNavigation } from './coachNavigation';

interface LastSessionSectionProps {
  session: SessionHeader;
  today: LocalDate;
}

export function LastSessionSection({ session, today }: LastSessionSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<CoachNavigation>();
  return (
    <>
      <SectionHeader
        title={t('coach.lastSession')}
        action={
          <Button
            title={t('coach.history')}
            label={t('coach.historyLinkLabel')}
            variant="link"
            size="small"
            onPress={() => navigation.navigate('History')}
            style={styles.link}
          />
        }
      />
      <ListCard>
        <SessionRow
          session={session}
          today={today}
          onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ link: { justifyContent: 'flex-end' } });
