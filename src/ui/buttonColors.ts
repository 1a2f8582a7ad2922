import { useColors } from './theme';
import type { ColorName } from './tokens';

const colorNamesByVariant = {
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'control', content: 'text' },
  inverse: { background: 'text', content: 'background' },
  danger: { background: 'danger', content: 'background' },
  link: { background: null, content: 'accentText' },
  plain: { background: null, content: 'textMuted' },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

export type ButtonVariant = keyof typeof colorNamesByVariant;

interface ButtonColors {
  backgroundColor: string;
  contentColor: ColorName;
}

export function useButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  const colors = useColors();
  const { background, content } = colorNamesByVariant[variant];
  const contentColor = isDisabled ? 'textMuted' : content;
  if (background === null) return { backgroundColor: 'transparent', contentColor };
  return { backgroundColor: colors[isDisabled ? 'control' : background], contentColor };
}
