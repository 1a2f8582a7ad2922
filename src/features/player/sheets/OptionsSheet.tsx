import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { usePlayerState, useWorkoutRunner } from '@/activeWorkout/useActiveWorkout';
import { RepCountingSettings } from '@/components/RepCountingSettings';
import { getTimeline } from '@/domain/player/timeline';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings, useUpdateSettings } from '@/queries/settings';
import { Divider } from '@/ui/Card';
import { Column } from '@/ui/Flex';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';

export function OptionsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useWorkoutRunner();
  const hasRepSet = getTimeline(usePlayerState()).lastRepSetIndex >= 0;
  const { isBeepEnabled } = useSettings();
  const updateSettings = useUpdateSettings();

  function lockScreen(): void {
    onClose();
    dispatch({ type: 'setLocked', isLocked: true });
  }

  return (
    <Sheet title={t('player.options.title')} onClose={onClose}>
      <Column>
        <ListRow
          title={t('player.options.lock')}
          titleVariant="body"
          subtitle={t('player.options.lockHint')}
          trailing={<IconTile icon={Lock} />}
          onPress={lockScreen}
        />
        <Divider />
        <SwitchRow
          title={t('player.options.beeps')}
          value={isBeepEnabled}
          onChange={(value) => updateSettings({ isBeepEnabled: value })}
        />
        {hasRepSet && (
          <>
            <Divider />
            <RepCountingSettings />
          </>
        )}
      </Column>
    </Sheet>
  );
}
