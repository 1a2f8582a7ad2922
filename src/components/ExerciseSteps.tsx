import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ExerciseId } from '@/domain/exercise/exercise';
import { exerciseInstructions } from '@/domain/exercise/exerciseInstructions';
import { useLanguage } from '@/i18n/useLanguage';
import { Column, Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';

export function ExerciseSteps({ exerciseId }: { exerciseId: ExerciseId }): ReactElement {
  const language = useLanguage();
  return (
    <Column gap="md" role="list">
      {exerciseInstructions[exerciseId].steps.map((step, stepIndex) => (
        <Row key={step.en} gap="lg" align="baseline" role="listitem" accessible>
          <Text variant="smallFigure" color="accentText">
            {stepIndex + 1}
          </Text>
          <Text style={styles.stepText}>{step[language]}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ stepText: { flex: 1 } });
