import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { PlayerState } from '@/domain/player/playerState';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { useToday } from '@/services/useToday';
import { Column } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { motionDurationMs, radii, spacing } from '@/ui/tokens';

const badgesByOutcome = {
  completed: { icon: Check, background: 'success', content: 'background' },
  partial: { icon: Flag, background: 'control', content: 'text' },
  tooShort: { icon: TimerOff, background: 'control', content: 'text' },
} as const;

/** A longer name would wrap at the separator, so it gets its own line. */
const maxInlineNameLength = 16;

interface SummaryHeaderProps {
  state: PlayerState;
  outcome: keyof typeof badgesByOutcome;
}

export function SummaryHeader({ state, outcome }: SummaryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const today = useToday();
  const { formatDate, formatRelativeDay } = useDateFormatters();
  const { icon, background, content } = badgesByOutcome[outcome];
  const { name } = state.definition;
  const startTime = t('summary.startTime', {
    day: formatRelativeDay(state.localDate, today) ?? formatDate(state.localDate, 'shortMonthDay'),
    time: formatDate(state.startedAtMs, 'time'),
  });
  return (
    <Column align="center" style={styles.header}>
      <Animated.View
        entering={ZoomIn.duration(motionDurationMs)}
        style={[styles.badge, { backgroundColor: colors[background] }]}
      >
        <Icon icon={icon} size={32} color={content} />
      </Animated.View>
      <Text variant="title" role="heading" align="center" maxFontSizeMultiplier={1.5}>
        {t(`summary.titles.${outcome}`)}
      </Text>
      <Text color="textMuted" align="center">
        {name.length > maxInlineNameLength ? `${name}\n${startTime}` : joinDetails(name, startTime)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  badge: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.full,
  },
});
