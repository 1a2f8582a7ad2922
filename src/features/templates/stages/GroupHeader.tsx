import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { templateLimits } from '@/domain/template/limits';
import { FieldError } from '@/ui/FieldError';
import { Column, Row } from '@/ui/Flex';
import { FigureInput } from '@/ui/NumberField';
import { Stepper } from '@/ui/Stepper';
import { Text } from '@/ui/Text';
import { minTouchSize, spacing } from '@/ui/tokens';

import { ItemControls } from '../editor/ItemControls';
import type { GroupValues, StagesValues } from '../form/formValues';
import { isPlainStage } from '../form/groups';
import { parseIntegerInput } from '../form/inputs';
import { useFieldTexts } from '../form/useFieldTexts';

interface GroupHeaderProps {
  type: StagesValues['type'];
  group: GroupValues;
  title: string;
  onChangeRepeatCount: (text: string) => void;
  onOpenMenu: (groupKey: string) => void;
}

export function GroupHeader({
  type,
  group,
  title,
  onChangeRepeatCount,
  onOpenMenu,
}: GroupHeaderProps): ReactElement {
  const repeatCount = parseIntegerInput(group.repeatCount, templateLimits.repeatCount);
  const { getFieldProps } = useFieldTexts(type, { repeatCount }, title);
  const { label, errorMessage } = getFieldProps('repeatCount');
  return (
    <Column gap="sm">
      <Row align="flex-start">
        <Row flex={1} justify="space-between" wraps>
          <Column justify="center" style={styles.title}>
            <Text variant="rowTitle" role="heading">
              {title}
            </Text>
          </Column>
          {!isPlainStage(group) && (
            <Stepper
              label={label}
              value={Number.isNaN(repeatCount) ? 0 : repeatCount}
              range={templateLimits.repeatCount}
              onChange={(count) => onChangeRepeatCount(String(count))}
            >
              <Row>
                <Text variant="smallFigure" aria-hidden>
                  ×
                </Text>
                <FigureInput
                  label={label}
                  value={String(group.repeatCount)}
                  errorMessage={errorMessage}
                  inputMode="numeric"
                  placeholder="–"
                  onChangeText={onChangeRepeatCount}
                  style={styles.repeatInput}
                />
              </Row>
            </Stepper>
          )}
        </Row>
        <ItemControls itemKey={group.key} name={title} onOpenMenu={onOpenMenu} />
      </Row>
      <FieldError message={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: minTouchSize, marginRight: spacing.sm },
  repeatInput: { minWidth: 20, maxWidth: 56, minHeight: minTouchSize, textAlign: 'center' },
});
