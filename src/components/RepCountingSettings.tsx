import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { repTempos } from '@/domain/settings/settings';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings, useUpdateSettings } from '@/queries/settings';
import { Divider } from '@/ui/Card';
import { ControlRow } from '@/ui/ControlRow';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SwitchRow } from '@/ui/SwitchRow';

export function RepCountingSettings(): ReactElement {
  const { t } = useTranslation();
  const { isRepCountingEnabled, repTempo } = useSettings();
  const updateSettings = useUpdateSettings();
  const tempoTitle = t('player.repCounting.tempo');
  return (
    <>
      <SwitchRow
        title={t('player.repCounting.title')}
        subtitle={t('player.repCounting.hint')}
        value={isRepCountingEnabled}
        onChange={(value) => updateSettings({ isRepCountingEnabled: value })}
      />
      {isRepCountingEnabled && (
        <>
          <Divider />
          <ControlRow title={tempoTitle}>
            <SegmentedControl
              label={tempoTitle}
              options={repTempos}
              getTitle={(tempo) => t(`player.repCounting.tempos.${tempo}`)}
              value={repTempo}
              onChange={(value) => updateSettings({ repTempo: value })}
              style={styles.tempoControl}
            />
          </ControlRow>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ tempoControl: { minWidth: 196 } });
