import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TemplateOverview } from '@/components/TemplateOverview';
import { useTemplateSummary } from '@/components/useTemplateSummary';
import type { Template } from '@/domain/template/template';
import { useTranslation } from '@/i18n/TranslationProvider';
import { TouchableCard } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { minTouchSize, spacing } from '@/ui/tokens';

interface TemplateCardProps {
  template: Template;
  onPress: (template: Template) => void;
  onStart: (template: Template) => void;
  onOpenMenu: (template: Template) => void;
}

/** The buttons overlay the card, because a screen reader cannot reach a nested control. */
export const TemplateCard = memo(function TemplateCard({
  template,
  onPress,
  onStart,
  onOpenMenu,
}: TemplateCardProps): ReactElement {
  const { t } = useTranslation();
  const { definition } = template;
  const { subtitle } = useTemplateSummary(definition);
  return (
    <View>
      <TouchableCard
        label={definition.name}
        accessibilityHint={subtitle}
        onPress={() => onPress(template)}
      >
        <TemplateOverview
          definition={definition}
          trailing={<View style={styles.menuSpacer} />}
          previewRightInset={minTouchSize + spacing.lg}
        />
      </TouchableCard>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions', { name: definition.name })}
        variant="plain"
        onPress={() => onOpenMenu(template)}
        style={styles.menuButton}
      />
      <IconButton
        icon={Play}
        isIconFilled
        label={t('common.startWorkout', { name: definition.name })}
        onPress={() => onStart(template)}
        style={styles.startButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  menuSpacer: { width: spacing.lg },
  menuButton: { position: 'absolute', top: 18, right: spacing.md },
  startButton: { position: 'absolute', right: spacing.md, bottom: spacing.lg },
});
