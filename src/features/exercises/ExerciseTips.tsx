import Feather from 'lucide-react-native/icons/feather';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ExerciseId } from '@/domain/exercise/exercise';
import { exerciseInstructions } from '@/domain/exercise/exerciseInstructions';
import { useTranslation } from '@/i18n/TranslationProvider';
import { ListCard } from '@/ui/Card';
import { Column, Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

const tips = [
  { field: 'commonMistake', icon: TriangleAlert, color: 'intensityModerate' },
  { field: 'easierVariant', icon: Feather, color: 'success' },
] as const;

export function ExerciseTips({ exerciseId }: { exerciseId: ExerciseId }): ReactElement {
  const { t, language } = useTranslation();
  return (
    <ListCard>
      {tips.map(({ field, icon, color }) => (
        <Column key={field} gap="xs" style={styles.tip}>
          <Row gap="sm">
            <Icon icon={icon} color={color} size={18} />
            <Text variant="rowTitle" role="heading" style={styles.title}>
              {t(`exercises.${field}`)}
            </Text>
          </Row>
          <Text color="textMuted">{exerciseInstructions[exerciseId][field][language]}</Text>
        </Column>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ tip: { paddingVertical: spacing.md }, title: { flex: 1 } });
