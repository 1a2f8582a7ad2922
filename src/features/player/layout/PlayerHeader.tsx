import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import {
  useIsVoiceUnavailable,
  usePlayerState,
  useWorkoutRunner,
} from '@/activeWorkout/useActiveWorkout';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { createThemedStyles } from '@/ui/theme';

import { PillButton } from '../PillButton';
import { PlayerText } from '../PlayerText';
import { usePlayerMetrics } from './usePlayerMetrics';
import { OptionsSheet } from '../sheets/OptionsSheet';

function VoiceButton(): ReactElement {
  const { t } = useTranslation();
  const { dispatch, retryVoice } = useWorkoutRunner();
  const { isMuted, isLocked } = usePlayerState();
  const isVoiceUnavailable = useIsVoiceUnavailable();
  const sharedProps = { isDisabled: isLocked, style: useStyles().control };
  if (isVoiceUnavailable && !isMuted) {
    return (
      <IconButton
        icon={Vibrate}
        label={t('player.controls.retryVoice')}
        onPress={retryVoice}
        {...sharedProps}
      />
    );
  }
  return (
    <IconButton
      icon={isMuted ? VolumeX : Volume2}
      label={t(isMuted ? 'player.controls.unmute' : 'player.controls.mute')}
      onPress={() => dispatch({ type: 'setMuted', isMuted: !isMuted })}
      {...sharedProps}
    />
  );
}

export function PlayerHeader({ onEnd }: { onEnd: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { definition, isLocked } = usePlayerState();
  const { isCompact } = usePlayerMetrics();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  return (
    <Row gap="sm">
      <Row style={!isCompact && styles.leadingControls}>
        <PillButton
          title={t('player.controls.end')}
          icon={X}
          isDisabled={isLocked}
          onPress={onEnd}
          style={styles.control}
        />
      </Row>
      <PlayerText
        variant={isCompact ? 'secondaryStrong' : 'rowTitle'}
        role="heading"
        align="center"
        numberOfLines={2}
        style={styles.title}
      >
        {definition.name}
      </PlayerText>
      <VoiceButton />
      <IconButton
        icon={Ellipsis}
        label={t('player.options.title')}
        isDisabled={isLocked}
        onPress={() => setAreOptionsOpen(true)}
        style={styles.control}
      />
      {areOptionsOpen && <OptionsSheet onClose={() => setAreOptionsOpen(false)} />}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // As wide as the two trailing buttons, which centres the title.
  leadingControls: { minWidth: 96 },
  control: { backgroundColor: colors.controlOnTint },
  title: { flex: 1 },
}));
