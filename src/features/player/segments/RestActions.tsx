import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePlayerState, useWorkoutRunner } from '@/activeWorkout/useActiveWorkout';
import { findCorrectableSet } from '@/domain/player/adjustments';
import { restExtensionSec } from '@/domain/player/reducePlayer';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Row } from '@/ui/Flex';
import { spacing } from '@/ui/tokens';

import { PillButton } from '../PillButton';
import { SetCorrectionSheet } from '../sheets/SetCorrectionSheet';
import { useSegmentFormatters } from '../useSegmentFormatters';

export function RestActions(): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useWorkoutRunner();
  const { formatTargets } = useSegmentFormatters();
  const completedSet = findCorrectableSet(usePlayerState());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row gap="sm" justify="center">
      {completedSet !== null && (
        <PillButton
          title={formatTargets(completedSet)}
          label={t('player.controls.correctSet')}
          icon={Pencil}
          onPress={() => setIsSheetOpen(true)}
          style={styles.correctionButton}
        />
      )}
      <PillButton
        title={t('player.controls.extendRest', { count: restExtensionSec })}
        label={t('player.controls.extendRestLabel', { count: restExtensionSec })}
        onPress={() => dispatch({ type: 'extendRest' })}
        style={styles.extensionButton}
      />
      {isSheetOpen && <SetCorrectionSheet onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  correctionButton: { minHeight: 48, flexShrink: 1 },
  extensionButton: { minHeight: 48, paddingHorizontal: spacing.xl },
});
