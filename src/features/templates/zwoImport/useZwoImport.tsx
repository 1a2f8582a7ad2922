import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { TemplateDefinition } from '@/domain/template/template';
import { createCyclingDefinition } from '@/serialization/zwo/createCyclingDefinition';
import { maxZwoByteCount, parseZwo } from '@/serialization/zwo/parseZwo';
import type { ZwoProblem } from '@/serialization/zwo/zwoError';
import type { ZwoWorkout } from '@/serialization/zwo/zwoWorkout';
import { useServices } from '@/services/ServicesContext';
import { useSingleFlight } from '@/ui/useSingleFlight';

import { ImportFailureSheet } from './ImportFailureSheet';
import { ReferenceSpeedSheet } from './ReferenceSpeedSheet';

type ImportState =
  | { status: 'idle' }
  | { status: 'needsSpeed'; workout: ZwoWorkout }
  | { status: 'failed'; problem: ZwoProblem; fileName?: string };

interface ZwoImport {
  startImport: () => void;
  /** The caller renders this, and must stay mounted while the document picker is open. */
  sheet: ReactElement | null;
}

/** Picks a Zwift workout file and opens it in the editor. Nothing is stored until Save. */
export function useZwoImport(): ZwoImport {
  const { files } = useServices();
  const navigation = useNavigation();
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  function closeSheet(): void {
    setState({ status: 'idle' });
  }

  function openEditor(initialDefinition: TemplateDefinition): void {
    closeSheet();
    navigation.navigate('TemplateEditor', {
      templateId: null,
      initialDefinition,
      hasUnsavedContent: true,
    });
  }

  function importFile(bytes: Uint8Array, fileName: string): void {
    const { value: workout, problem } = parseZwo(bytes, fileName);
    if (workout === null) {
      setState({ status: 'failed', problem, fileName });
    } else if (workout.sport === 'running') {
      setState({ status: 'needsSpeed', workout });
    } else {
      const ride = createCyclingDefinition(workout);
      if (ride.problem === null) openEditor(ride.value);
      else setState({ status: 'failed', problem: ride.problem, fileName });
    }
  }

  // The document picker rejects a second call while it is open.
  const startImport = useSingleFlight(async () => {
    closeSheet();
    const file = await files.pickFile({ maxByteCount: maxZwoByteCount }).catch(() => null);
    if (file === null) {
      setState({ status: 'failed', problem: { code: 'unreadableFile' } });
    } else if (file.status === 'tooLarge') {
      setState({ status: 'failed', problem: { code: 'fileTooLarge' } });
    } else if (file.status === 'picked') {
      importFile(file.bytes, file.name);
    }
  });

  function renderSheet(): ReactElement | null {
    switch (state.status) {
      case 'idle':
        return null;
      case 'needsSpeed':
        return (
          <ReferenceSpeedSheet
            workout={state.workout}
            onConfirm={openEditor}
            onClose={closeSheet}
          />
        );
      case 'failed':
        return (
          <ImportFailureSheet
            problem={state.problem}
            fileName={state.fileName}
            onChooseAnother={startImport}
            onClose={closeSheet}
          />
        );
    }
  }

  return { startImport, sheet: renderSheet() };
}
