import type { exercises as english } from '../en/exercises';

export const exercises: typeof english = {
  allAreas: '전체 {{count}}',
  clearFilters: '필터 지우기',
  noMatch: {
    title: '조건에 맞는 동작이 없어요',
    message: '필터를 끄면 더 많은 동작을 볼 수 있어요.',
  },
  muscles: {
    quads: '허벅지 앞',
    glutes: '엉덩이',
    hamstrings: '허벅지 뒤',
    calves: '종아리',
    chest: '가슴',
    shoulders: '어깨',
    triceps: '삼두근',
    biceps: '이두근',
    upperBack: '등',
    abs: '복근',
    obliques: '옆구리',
  },
  commonMistake: '자주 하는 실수',
  easierVariant: '더 쉽게 하려면',
  addToTemplate: '템플릿에 추가',
  newTemplate: '새 템플릿',
  added: '{{name}}에 추가했어요',
  templateFull: '{{name}}에는 이미 동작이 {{count}}개 있어서 더 추가할 수 없어요.',
};
