import { useState, type ReactElement } from 'react';

import type { Program } from '@/domain/program/program';
import { isOpenEntry, type ActiveProgramProgress } from '@/domain/program/programProgress';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useLeaveProgram } from '@/queries/programs';
import { Button } from '@/ui/Button';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';
import { showToast } from '@/ui/toast';

interface LeaveProgramButtonProps {
  program: Program;
  /** Undefined hides the button. It stays mounted, so that its mutation can report success. */
  progress: ActiveProgramProgress | undefined;
}

export function LeaveProgramButton({
  program,
  progress,
}: LeaveProgramButtonProps): ReactElement | null {
  const { t, language } = useTranslation();
  const leaveProgram = useLeaveProgram();
  const [isConfirming, setIsConfirming] = useState(false);
  if (progress === undefined) return null;
  return (
    <>
      <Button
        title={t('programs.leave.action')}
        variant="secondary"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('programs.leave.title', { name: program.name[language] })}
          message={t('programs.leave.message', {
            count: progress.entries.filter(isOpenEntry).length,
          })}
          confirmTitle={t('programs.leave.confirm')}
          onConfirm={() =>
            leaveProgram.mutate(progress.enrollment.id, {
              onSuccess: () => showToast(t('programs.leave.done')),
            })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
