import type { ReactElement } from 'react';

import { PersonalRecordList } from '@/components/PersonalRecordList';
import { SessionStatistics } from '@/components/SessionStatistics';
import type { Session } from '@/domain/session/session';
import { groupSegmentsByItem } from '@/domain/session/sessionResults';
import { useTranslation } from '@/i18n/TranslationProvider';
import { ListCard } from '@/ui/Card';
import { Row } from '@/ui/Flex';
import { ScreenScrollView } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { Tag } from '@/ui/Tag';

import { SessionFeedbackCard } from './SessionFeedbackCard';
import { SessionItemComparison } from './SessionItemComparison';
import { SessionProfileCard } from './SessionProfileCard';
import { SessionTitle } from './SessionTitle';

export function SessionDetails({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { type, status, segments } = session;
  return (
    <ScreenScrollView>
      <SessionTitle session={session} />
      <Row gap="sm" wraps>
        <Tag
          title={t(`workout.statuses.${status}`)}
          dotColor={status === 'completed' ? 'success' : 'intensityModerate'}
        />
        <Tag title={t(`workout.types.${type}`)} />
        {session.isManualEntry && <Tag title={t('history.detail.manualEntry')} />}
      </Row>
      <SessionStatistics session={session} />
      {segments.length > 0 && <SessionProfileCard segments={segments} />}
      <PersonalRecordList session={session} />
      <SessionFeedbackCard session={session} />
      {segments.length > 0 && (
        <>
          <SectionHeader title={t('history.detail.items')} />
          <ListCard>
            {groupSegmentsByItem(segments).map((itemSegments) => (
              <SessionItemComparison
                key={itemSegments[0].itemIndex}
                type={type}
                segments={itemSegments}
              />
            ))}
          </ListCard>
        </>
      )}
    </ScreenScrollView>
  );
}
