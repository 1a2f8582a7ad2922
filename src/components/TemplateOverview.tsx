import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ExerciseId } from '@/domain/exercise/exercise';
import { listExerciseIds, type TemplateDefinition } from '@/domain/template/template';
import { joinDetails } from '@/i18n/joinDetails';
import { Column, Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme';
import { maxContentWidth, radii, screenMargin, spacing } from '@/ui/tokens';

import { ExerciseThumbnail } from './ExerciseDemo';
import { TemplateTypeTile } from './TemplateTypeTile';
import { useTemplateSummary } from './useTemplateSummary';
import { WorkoutProfile } from './WorkoutProfile';

const thumbnailSize = 56;

interface ThumbnailRowProps {
  exerciseIds: ExerciseId[];
  rightInset: number;
}

/** Fills one line of a full-width card. The last tile counts the exercises that do not fit. */
function ThumbnailRow({ exerciseIds, rightInset }: ThumbnailRowProps): ReactElement {
  const styles = useStyles();
  const screenWidth = Math.min(useWindowDimensions().width, maxContentWidth);
  const rowWidth = screenWidth - 2 * (screenMargin + spacing.lg) - rightInset;
  const maxTileCount = Math.floor((rowWidth + spacing.sm) / (thumbnailSize + spacing.sm));
  const visibleIds =
    exerciseIds.length > maxTileCount ? exerciseIds.slice(0, maxTileCount - 1) : exerciseIds;
  const hiddenCount = exerciseIds.length - visibleIds.length;
  return (
    <Row gap="sm">
      {visibleIds.map((exerciseId) => (
        <ExerciseThumbnail key={exerciseId} exerciseId={exerciseId} size={thumbnailSize} />
      ))}
      {hiddenCount > 0 && (
        <Column align="center" justify="center" style={styles.overflowTile}>
          <Text variant="smallFigure" color="textMuted" maxFontSizeMultiplier={1.3}>
            {`+${hiddenCount}`}
          </Text>
        </Column>
      )}
    </Row>
  );
}

interface TemplateOverviewProps {
  definition: TemplateDefinition;
  /** Shown at the end of the title row. */
  trailing?: ReactNode;
  /** Left free beside the thumbnails or profile, for a button that overlays the card. */
  previewRightInset?: number;
}

/** The non-interactive body of a template card. */
export function TemplateOverview({
  definition,
  trailing,
  previewRightInset = 0,
}: TemplateOverviewProps): ReactElement {
  const { segments, typeName, durationText, detailText } = useTemplateSummary(definition);
  // No-break spaces make a narrow card wrap before "4 exercises" rather than inside it.
  const subtitle = joinDetails(
    ...[typeName, durationText, detailText].map((text) => text.replaceAll(' ', '\u00A0')),
  );
  const exerciseIds = listExerciseIds(definition);
  return (
    <Column gap="md">
      <Row gap="md">
        <TemplateTypeTile type={definition.type} />
        <Column flex={1}>
          <Text variant="rowTitle">{definition.name}</Text>
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        </Column>
        {trailing}
      </Row>
      {exerciseIds.length > 0 ? (
        <ThumbnailRow exerciseIds={exerciseIds} rightInset={previewRightInset} />
      ) : (
        <Column style={{ marginRight: previewRightInset }}>
          <WorkoutProfile segments={segments} height={44} />
        </Column>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overflowTile: {
    width: thumbnailSize,
    height: thumbnailSize,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
}));
