import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { languages, type Language, type LocalizedText } from '@/domain/language';
import { ControlRow } from '@/ui/ControlRow';
import { SegmentedControl } from '@/ui/SegmentedControl';

interface LanguageRowProps {
  title: string;
  value: Language;
  onChange: (language: Language) => void;
}

/** Untranslated, so that a user can find their language whatever the current one is. */
const nativeNames: LocalizedText = { en: 'English', ko: '한국어' };

export function LanguageRow({ title, ...controlProps }: LanguageRowProps): ReactElement {
  return (
    <ControlRow title={title}>
      <SegmentedControl
        label={title}
        options={languages}
        getTitle={(language) => nativeNames[language]}
        style={styles.control}
        {...controlProps}
      />
    </ControlRow>
  );
}

const styles = StyleSheet.create({ control: { minWidth: 138 } });
