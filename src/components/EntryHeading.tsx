import type { ReactElement, ReactNode } from 'react';

import type { Template } from '@/domain/template/template';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Column, Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { useIsNarrowLayout } from '@/ui/useIsNarrowLayout';

import { TemplateTypeTile } from './TemplateTypeTile';

interface EntryHeadingProps {
  template: Template;
  /** Follows the type name in the subtitle. */
  detail: string;
  trailing?: ReactNode;
}

/** The top of a plan entry's card. A narrow layout gives the width of the type tile to the name. */
export function EntryHeading({ template, detail, trailing }: EntryHeadingProps): ReactElement {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  const { name, type } = template.definition;
  return (
    <Row gap="md">
      {!isNarrowLayout && <TemplateTypeTile type={type} />}
      <Column flex={1}>
        <Text variant="rowTitle">{name}</Text>
        <Text variant="secondary" color="textMuted">
          {joinDetails(t(`workout.types.${type}`), detail)}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
