export const zwo = {
  referenceSpeed: {
    title: 'Set your speed',
    field: 'Reference speed',
    explanation: 'This run is scaled to your fitness. Enter {{reference}}.',
    references: {
      unspecified: 'a hard speed that you could hold for about an hour',
      mile: 'your speed in a 1-mile (1.6\u00A0km) race',
      fiveKm: 'your speed in a 5\u00A0km race',
      tenKm: 'your speed in a 10\u00A0km race',
      halfMarathon: 'your speed in a half marathon',
      marathon: 'your speed in a marathon',
    },
    lengthUnitQuestion:
      'The file doesn’t give its steps a unit. Choose the one that makes the total look right.',
    lengthUnit: 'Step unit',
    lengthUnits: { seconds: 'Seconds', metres: 'Meters' },
    distanceNote: 'Steps are distances. Each becomes the time that it takes at its speed.',
    review: 'Review workout',
  },
  failure: {
    title: 'This file can’t be imported',
    chooseAnother: 'Choose another file',
  },
  problems: {
    fileTooLarge: 'It’s larger than the {{max}} MB limit for a Zwift workout file.',
    unreadableFile: 'It couldn’t be opened. If it’s in cloud storage, download it and try again.',
    emptyFile: 'It’s empty. Download or export it again.',
    notZwo: 'It isn’t a Zwift workout. Choose a .zwo file that is saved as UTF-8 text.',
    malformedXml: 'It’s incomplete or damaged. Download or export it again.',
    noSteps: 'It has no workout steps.',
    distanceBasedRide: 'This ride is measured by distance. Only timed rides can be imported.',
    unsupportedSport: 'Its sport is “{{value}}”. Only cycling and running can be imported.',
    unsupportedDurationType: 'Its steps are measured in “{{value}}” instead of time or distance.',
    unknownStep: 'Step {{stepNumber}} has a part that this app can’t import: “{{tagName}}”.',
    missingAttribute: 'Step {{stepNumber}} has no {{attribute}} value.',
    invalidAttribute: 'Step {{stepNumber}} has an invalid {{attribute}} value: “{{value}}”.',
    stepTooShort: 'Step {{stepNumber}} is too short. An interval needs at least {{min}} seconds.',
    cadenceOutOfRange:
      'Step {{stepNumber}} has a cadence of {{value}} rpm. The limit is {{min}} to {{max}} rpm.',
    inclineOutOfRange:
      'Step {{stepNumber}} has an incline of {{value}}%. The limit is {{min}} to {{max}}%.',
    speedOutOfRange:
      'Step {{stepNumber}} would be {{value}} {{unit}}. The limit is {{min}} to {{max}} {{unit}}.',
    workoutTooLong: 'This workout is longer than the {{max}}-hour limit.',
    tooManyStages:
      'It needs {{stageCount}} stages even with its repeats grouped. The limit is {{max}}.',
  },
};
