import sharp from 'sharp';

import { colorsByScheme, type Colors } from '@/ui/tokens';

import { createLogoSvg, type LogoStyle } from './createLogoSvg';

function getLogoColors(colors: Colors): Omit<LogoStyle, 'scale'> {
  return {
    ringColor: colors.accent,
    barColors: [colors.intensityEasy, colors.text, colors.intensityModerate],
  };
}

const { dark, light } = colorsByScheme;
/** An Android launcher shows only the central two thirds of an adaptive icon. */
const adaptiveScale = 0.47;

const stylesByFileName: Record<string, LogoStyle> = {
  icon: { ...getLogoColors(dark), scale: 0.72, backgroundColor: dark.background },
  'adaptive-foreground': { ...getLogoColors(dark), scale: adaptiveScale },
  'adaptive-monochrome': {
    ringColor: 'white',
    barColors: ['white', 'white', 'white'],
    scale: adaptiveScale,
  },
  'splash-dark': { ...getLogoColors(dark), scale: 0.8 },
  'splash-light': { ...getLogoColors(light), scale: 0.8 },
};

async function renderIcons(): Promise<void> {
  for (const [fileName, style] of Object.entries(stylesByFileName)) {
    const image = sharp(Buffer.from(createLogoSvg(style)));
    // The App Store rejects an icon that has an alpha channel.
    if (style.backgroundColor !== undefined) image.removeAlpha();
    await image.toFile(`assets/icons/${fileName}.png`);
  }
}

void renderIcons();
