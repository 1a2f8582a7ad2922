import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePlayerState, useWorkoutRunner } from '@/activeWorkout/useActiveWorkout';
import { ExerciseThumbnail } from '@/components/ExerciseDemo';
import { intensityColors } from '@/components/intensityColors';
import { findSegment, getTimeline } from '@/domain/player/timeline';
import type { Segment } from '@/domain/template/segment';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { Divider } from '@/ui/Card';
import { Dot } from '@/ui/Dot';
import { Column } from '@/ui/Flex';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { VirtualList } from '@/ui/VirtualList';

import { useSegmentFormatters } from '../useSegmentFormatters';

const thumbnailSize = 44;

function OverviewRow({
  segment,
  onPress,
}: {
  segment: Segment;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatName, formatPosition, formatTargets } = useSegmentFormatters();
  const name = formatName(segment);
  const position = formatPosition(segment);
  const sharedProps = {
    title: name,
    label: t('player.overview.skipTo', { name: joinDetails(name, position) }),
    leading:
      segment.exerciseId === null ? (
        <Column align="center" style={styles.marker}>
          <Dot color={intensityColors[segment.intensity]} size={12} />
        </Column>
      ) : (
        <ExerciseThumbnail exerciseId={segment.exerciseId} size={thumbnailSize} />
      ),
    onPress,
  };
  if (segment.kind !== 'rest') {
    return <ListRow {...sharedProps} subtitle={joinDetails(formatTargets(segment), position)} />;
  }
  return (
    <ListRow
      {...sharedProps}
      titleVariant="body"
      titleColor="textMuted"
      trailing={
        <Text variant="secondary" color="textMuted">
          {formatTargets(segment)}
        </Text>
      }
    />
  );
}

export function OverviewSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const state = usePlayerState();
  const { dispatch } = useWorkoutRunner();
  const remainingIndexes = [...getTimeline(state).segments.keys()].slice(state.segmentIndex + 1);

  function skipToSegment(segmentIndex: number): void {
    onClose();
    dispatch({ type: 'skipTo', segmentIndex });
  }

  return (
    <Sheet
      title={t('player.overview.title')}
      subtitle={t('player.overview.subtitle')}
      isFullHeight
      footer={
        <Button title={t('common.close')} variant="secondary" size="small" onPress={onClose} />
      }
      onClose={onClose}
    >
      <VirtualList
        data={remainingIndexes}
        keyExtractor={String}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: segmentIndex }) => {
          const segment = findSegment(state, segmentIndex);
          return (
            segment && <OverviewRow segment={segment} onPress={() => skipToSegment(segmentIndex)} />
          );
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ marker: { width: thumbnailSize } });
