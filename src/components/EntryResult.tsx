import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SessionHeader } from '@/domain/session/session';
import type { Template } from '@/domain/template/template';
import { formatDuration } from '@/domain/units/duration';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Flex';
import { minTouchSize } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { EntryHeading } from './EntryHeading';
import { SessionStatusIcon } from './SessionStatusIcon';

interface EntryResultProps {
  template: Template;
  session: SessionHeader;
  onOpenSession: () => void;
  onTryAgain: () => void;
  menuButton?: ReactNode;
}

/** A plan entry that has a session. A partial one can be tried again. */
export function EntryResult(props: EntryResultProps): ReactElement {
  const { template, session, onOpenSession, onTryAgain, menuButton } = props;
  const { t } = useTranslation();
  const { name } = template.definition;
  const duration = formatDuration(session.activeSec);
  const statusIcon = <SessionStatusIcon status={session.status} size={28} />;
  return (
    <Column gap="md">
      <Row gap="xs">
        <Touchable
          label={`${name}, ${t(`plan.statuses.${session.status}`)}`}
          accessibilityHint={duration}
          onPress={() => onOpenSession()}
          style={styles.heading}
        >
          <EntryHeading
            template={template}
            detail={t(`plan.sessionResults.${session.status}`, { duration })}
            trailing={menuButton === undefined && statusIcon}
          />
        </Touchable>
        {menuButton}
        {/* The tick is then where an open entry has its Start button, so that the menus align. */}
        {menuButton !== undefined && <Column style={styles.status}>{statusIcon}</Column>}
      </Row>
      {session.status === 'partial' && !template.isDeleted && (
        <Button
          title={t('plan.tryAgain')}
          label={t('plan.tryAgainLabel', { name })}
          icon={RotateCcw}
          variant="secondary"
          size="small"
          onPress={onTryAgain}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  status: { width: minTouchSize, alignItems: 'center' },
});
