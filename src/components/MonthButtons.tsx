import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { addMonthsToDate, type LocalDate } from '@/domain/plan/localDate';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';

interface MonthButtonsProps {
  monthStart: LocalDate;
  onMonthChange: (monthStart: LocalDate) => void;
  isMonthEnabled?: (monthStart: LocalDate) => boolean;
}

export function MonthButtons({
  monthStart,
  onMonthChange,
  isMonthEnabled = () => true,
}: MonthButtonsProps): ReactElement {
  const { t } = useTranslation();
  const previousMonthStart = addMonthsToDate(monthStart, -1);
  const nextMonthStart = addMonthsToDate(monthStart, 1);
  return (
    <Row gap="sm">
      <IconButton
        icon={ChevronLeft}
        label={t('dates.previousMonth')}
        isDisabled={!isMonthEnabled(previousMonthStart)}
        onPress={() => onMonthChange(previousMonthStart)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('dates.nextMonth')}
        isDisabled={!isMonthEnabled(nextMonthStart)}
        onPress={() => onMonthChange(nextMonthStart)}
      />
    </Row>
  );
}
