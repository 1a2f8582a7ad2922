export const summary = {
  titles: {
    completed: 'Workout complete',
    partial: 'Partial workout',
    tooShort: 'Too short to save',
  },
  tooShortMessage:
    'You trained for {{duration}}. A workout that ends early can be saved from one minute.',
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
