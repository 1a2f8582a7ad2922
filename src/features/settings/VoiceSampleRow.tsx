import AudioLines from 'lucide-react-native/icons/audio-lines';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import type { UtteranceResult } from '@/services/services';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { showToast } from '@/ui/toast';
import { useSingleFlight } from '@/ui/useSingleFlight';

import { useVoiceSample } from './useVoiceSample';

interface VoiceSampleRowProps {
  onResult: (result: UtteranceResult) => void;
}

export function VoiceSampleRow({ onResult }: VoiceSampleRowProps): ReactElement {
  const { t } = useTranslation();
  const playVoiceSample = useVoiceSample();
  const [isPlaying, setIsPlaying] = useState(false);

  const handlePress = useSingleFlight(async () => {
    setIsPlaying(true);
    const result = await playVoiceSample();
    setIsPlaying(false);
    if (result === 'failed') showToast(t('settings.voice.sampleFailed'), { tone: 'error' });
    onResult(result);
  });

  return (
    <ListRow
      title={t('settings.voice.playSample')}
      titleVariant="action"
      titleColor="accentText"
      trailing={<Icon icon={isPlaying ? AudioLines : Volume2} size={22} color="accentText" />}
      onPress={handlePress}
    />
  );
}
