export const settings = {
  title: 'Settings',
  voice: {
    group: 'Voice coach',
    enabled: 'Voice',
    disabledNote: 'Nothing is spoken. Beeps and vibration have their own switches.',
    language: 'Voice language',
    rate: 'Speech rate',
    countdown: '3-2-1 countdown',
    playSample: 'Play a sample',
    sampleFailed: 'The sample couldn’t be played.',
    languageNames: { en: 'English', ko: 'Korean' },
    missing: 'No {{language}} voice available',
    missingNote: 'Workouts use vibration until you install one.',
    install: 'Install a voice',
    installNote: 'The coach uses your phone’s own voices, which work offline once downloaded.',
    installSteps: {
      ios: {
        open: 'Open the Settings app and tap Accessibility.',
        find: 'Tap Read & Speak (Spoken Content on older iPhones), then Voices.',
        download: 'Choose {{language}} and download a voice.',
        check: 'Come back here and play a sample.',
      },
      android: {
        open: 'Open the Settings app and search for “Text-to-speech”.',
        find: 'Tap the gear beside the preferred engine, then Install voice data.',
        download: 'Choose {{language}} and download it.',
        check: 'Come back here and play a sample. If it stays silent, restart this app.',
      },
    },
  },
  workout: {
    group: 'During a workout',
    beeps: 'Beeps',
    beepsNote: 'For countdowns and transitions',
    ducking: 'Lower music',
    duckingNote: 'While the coach speaks',
    haptics: 'Vibration',
    hapticsNote: 'Different for work and rest',
  },
  units: {
    group: 'Units and speeds',
    weightUnit: 'Weight unit',
  },
  display: {
    group: 'Display',
    language: 'App language',
    theme: 'Theme',
    themes: { system: 'Auto', light: 'Light', dark: 'Dark' },
  },
  about: { group: 'About', privacy: 'Privacy', fontLicenses: 'Font licenses' },
  privacy: {
    offline: {
      title: 'Stored on your phone',
      text: 'There’s no account, tracking or advertising. The app works offline and sends nothing to us.',
    },
    permissions: {
      title: 'Nothing to allow',
      text: 'The app never asks for a permission and doesn’t use your location.',
    },
    systemBackup: {
      title: 'Your phone’s backup',
      text: 'If your phone backs up to iCloud, Google or a computer, that backup can include your workouts. Erasing data here doesn’t change it.',
    },
    exports: {
      title: 'Files you export',
      text: 'They go only where you send them. They aren’t encrypted, so share them with care.',
    },
  },
};
