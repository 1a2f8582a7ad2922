import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';

import { IntervalFields } from './IntervalFields';
import { showRemovalToast } from '../editor/showRemovalToast';
import { createDefaultIntervalValues } from '../form/createFormValues';
import type { IntervalValues, SetField, StagesValues } from '../form/formValues';

interface OuterStageCardProps {
  type: StagesValues['type'];
  kind: 'warmup' | 'cooldown';
  interval: IntervalValues | null;
  canAdd: boolean;
  setField: SetField<StagesValues>;
}

/** The warm-up or the cooldown, or the button that adds it. */
export const OuterStageCard = memo(function OuterStageCard({
  type,
  kind,
  interval,
  canAdd,
  setField,
}: OuterStageCardProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`workout.segmentKinds.${kind}`);

  function removeStage(): void {
    setField(kind, null);
    showRemovalToast(t, title, () => setField(kind, interval));
  }

  if (interval === null) {
    return (
      <Button
        title={t(`templates.stages.add.${kind}`)}
        icon={Plus}
        variant="link"
        size="small"
        isDisabled={!canAdd}
        onPress={() => setField(kind, createDefaultIntervalValues(type, kind))}
      />
    );
  }
  return (
    <Card>
      <IntervalFields
        interval={interval}
        purpose={kind}
        title={title}
        label={title}
        onChange={(changedInterval) => setField(kind, changedInterval)}
        action={
          <IconButton
            icon={X}
            label={t('templates.removeItem', { name: title })}
            variant="plain"
            onPress={removeStage}
          />
        }
      />
    </Card>
  );
});
