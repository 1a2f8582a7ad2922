import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { TemplateType } from '@/domain/template/template';
import { Card } from '@/ui/Card';
import { ColorSchemeContext } from '@/ui/theme';
import { colorsByScheme, spacing, type ColorName } from '@/ui/tokens';

export const tintsByType: Record<TemplateType, ColorName> = {
  strength: 'slotAfternoon',
  running: 'intensityHard',
  cycling: 'intensityEasy',
  tabata: 'intensitySprint',
};

interface HeroCardProps extends PropsWithChildren {
  type: TemplateType;
  style?: StyleProp<ViewStyle>;
}

/** A tinted card that is dark in both themes, like the player. */
export function HeroCard({ type, style, children }: HeroCardProps): ReactElement {
  const colors = colorsByScheme.dark;
  return (
    <ColorSchemeContext value="dark">
      <Card style={[styles.card, style]}>
        <LinearGradient
          colors={[colors[tintsByType[type]], colors.surface]}
          start={{ x: 0.9, y: 0 }}
          end={{ x: 0.3, y: 0.9 }}
          style={styles.tint}
        />
        {children}
      </Card>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, overflow: 'hidden' },
  tint: { position: 'absolute', inset: 0, opacity: 0.34 },
});
