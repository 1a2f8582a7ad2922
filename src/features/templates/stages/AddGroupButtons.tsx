import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { defaultRepeatCount } from '@/domain/template/defaults';
import { templateLimits } from '@/domain/template/limits';
import type { IntervalRole } from '@/domain/template/stage';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { createDefaultIntervalValues } from '../form/createFormValues';
import type { GroupValues, StagesValues } from '../form/formValues';
import { createItemKey, type UpdateItems } from '../form/keyedItems';

interface AddGroupButtonsProps {
  type: StagesValues['type'];
  canAdd: boolean;
  updateGroups: UpdateItems<GroupValues>;
}

export function AddGroupButtons({
  type,
  canAdd,
  updateGroups,
}: AddGroupButtonsProps): ReactElement {
  const { t } = useTranslation();
  const buttonProps = { variant: 'secondary', isDisabled: !canAdd, style: styles.button } as const;

  function addGroup(roles: IntervalRole[], repeatCount: number): void {
    const intervals = roles.map((role) => createDefaultIntervalValues(type, role));
    const group = { key: createItemKey(), repeatCount, skipLastRecovery: false, intervals };
    updateGroups((groups) => [...groups, group]);
  }

  return (
    <>
      <Row gap="sm" wraps>
        <Button
          {...buttonProps}
          title={t('templates.stages.add.group')}
          icon={Repeat}
          onPress={() => addGroup(['work', 'recovery'], defaultRepeatCount)}
        />
        <Button
          {...buttonProps}
          title={t('templates.stages.add.stage')}
          icon={Plus}
          onPress={() => addGroup(['steady'], 1)}
        />
      </Row>
      {!canAdd && (
        <Text variant="secondary" color="textMuted" align="center">
          {t('templates.stageLimit', templateLimits.itemCount)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.md } });
