import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flame from 'lucide-react-native/icons/flame';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getExercise } from '@/domain/exercise/catalog';
import { getItemStatus, type ItemSegments } from '@/domain/session/sessionResults';
import type { SegmentKind } from '@/domain/template/segment';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Column, Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { Text } from '@/ui/Text';

import { ExerciseThumbnail } from './ExerciseDemo';
import { intensityColors } from './intensityColors';

const iconsByKind: Record<SegmentKind, LucideIcon> = {
  warmup: TrendingUp,
  work: Flame,
  steady: Activity,
  recovery: Wind,
  rest: Wind,
  cooldown: TrendingDown,
};

const tileSize = 44;

interface SessionItemRowProps {
  segments: ItemSegments;
  subtitle: string;
}

/** The picture, name and status of one template item in a session. */
export function SessionItemRow({ segments, subtitle }: SessionItemRowProps): ReactElement {
  const { t, language } = useTranslation();
  const [{ exerciseId, kind, intensity }] = segments;
  const status = getItemStatus(segments);
  const statusText = t(`workout.statuses.${status}`);
  return (
    <Row gap="md">
      {exerciseId === null ? (
        <IconTile icon={iconsByKind[kind]} color={intensityColors[intensity]} size={tileSize} />
      ) : (
        <ExerciseThumbnail exerciseId={exerciseId} size={tileSize} />
      )}
      <Column flex={1}>
        <Text variant="rowTitle">
          {exerciseId === null
            ? t(`workout.segmentKinds.${kind}`)
            : getExercise(exerciseId).name[language]}
        </Text>
        {subtitle !== '' && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {status === 'completed' ? (
        <View accessible role="img" aria-label={statusText}>
          <Icon icon={CircleCheck} size={26} color="success" />
        </View>
      ) : (
        <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.3}>
          {statusText}
        </Text>
      )}
    </Row>
  );
}
