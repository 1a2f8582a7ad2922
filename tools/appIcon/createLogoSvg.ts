export interface LogoStyle {
  /** The diameter of the logo as a fraction of the image. */
  scale: number;
  ringColor: string;
  barColors: [string, string, string];
  backgroundColor?: string;
}

const imageSize = 1024;
const ringRadius = 44;
const ringWidth = 12;
const ringFraction = 0.8;

const barWidth = 12.5;
const barBaseline = 20;
const bars = [
  { x: -22.75, height: 17 },
  { x: -6.25, height: 43 },
  { x: 10.25, height: 29 },
];

/** The player's timer ring around a workout profile, drawn in a box from -50 to 50. */
export function createLogoSvg(style: LogoStyle): string {
  const { scale, ringColor, barColors, backgroundColor = 'none' } = style;
  const circumference = 2 * Math.PI * ringRadius;
  const ringAttributes = `r="${ringRadius}" fill="none" stroke="${ringColor}" stroke-width="${ringWidth}"`;
  const barElements = bars.map(
    ({ x, height }, index) =>
      `<rect x="${x}" y="${barBaseline - height}" width="${barWidth}" height="${height}" rx="3.5" fill="${barColors[index]}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${imageSize}" height="${imageSize}" viewBox="-50 -50 100 100">
    <rect x="-50" y="-50" width="100" height="100" fill="${backgroundColor}"/>
    <g transform="scale(${scale})">
      <circle ${ringAttributes} opacity="0.22"/>
      <circle ${ringAttributes} stroke-linecap="round" transform="rotate(-90)"
        stroke-dasharray="${circumference * ringFraction} ${circumference}"/>
      ${barElements.join('')}
    </g>
  </svg>`;
}
