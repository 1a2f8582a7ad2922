export const pace = {
  paceUnit: 'min/{{unit}}',
  hint: 'For a 5:30 pace, just type 530.',
  invalidPace: 'Enter a pace from {{min}} to {{max}}, like 5:30.',
  finishTime: '{{distanceKm}} km in {{time}}',
  table: 'Common speeds',
};
