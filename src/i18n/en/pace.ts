export const pace = {
  paceUnit: 'min/{{unit}}',
  hint: 'Enter either one. For a 5:30 pace, type 530.',
  invalidPace: 'Enter a pace from {{min}} to {{max}}. For 5:30, type 530.',
  finishTime: '{{distanceKm}} km in {{time}}',
  table: 'Common speeds',
};
