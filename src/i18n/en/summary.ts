export const summary = {
  titles: {
    completed: 'Workout complete',
    partial: 'Partial workout',
    tooShort: 'Too short to save',
  },
  tooShortMessage:
    'You trained for {{duration}}. To save a workout that you end early, train for at least one minute.',
  startTime: '{{day}}, {{time}}',
  updateTemplate: 'Update template',
  noWeight: 'No weight',
  saved: 'Saved to History',
  discard: 'Discard',
  discardConfirmation: {
    title: 'Discard this workout?',
    message: 'It won’t appear in History, and you can’t get it back.',
    confirm: 'Discard workout',
  },
};
