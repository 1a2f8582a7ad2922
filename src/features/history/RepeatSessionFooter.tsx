import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { useStartWorkout } from '@/activeWorkout/useStartWorkout';
import { rebuildDefinition } from '@/domain/session/rebuildDefinition';
import type { Session } from '@/domain/session/session';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useTemplate } from '@/queries/templates';
import { Button } from '@/ui/Button';
import { ScreenFooter } from '@/ui/Screen';
import { Text } from '@/ui/Text';

/** Starts the session's template as it is now, or the session's own plan if it had no template. */
export function RepeatSessionFooter({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const startWorkout = useStartWorkout();
  const { templateId } = session;
  const { data: template } = useTemplate(templateId);
  const definition =
    templateId === null ? rebuildDefinition(session) : (template?.definition ?? null);

  if (templateId !== null && template === null) {
    return (
      <ScreenFooter>
        <Text variant="secondary" color="textMuted" align="center">
          {t('history.detail.templateDeleted')}
        </Text>
      </ScreenFooter>
    );
  }
  if (definition === null) return null;
  return (
    <ScreenFooter>
      <Button
        title={t('history.detail.repeat')}
        icon={Play}
        isIconFilled
        onPress={() => startWorkout({ definition, templateId })}
      />
    </ScreenFooter>
  );
}
