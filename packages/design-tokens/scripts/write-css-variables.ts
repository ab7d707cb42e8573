import { writeFileSync } from 'node:fs';

import { colors, pageGradientStops, radii, shadows, tones } from '../src';

const OUTPUT_PATH = '../../services/api/slatebook/core/static/public/tokens.generated.css';

function formatVariables(prefix: string, values: Record<string, string | number>): string[] {
  return Object.entries(values).map(([name, value]) => {
    const kebabName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    return `  --${prefix}-${kebabName}: ${typeof value === 'number' ? `${value}px` : value};`;
  });
}

const stops = pageGradientStops.map(({ color, offset }) => `${color} ${offset}`).join(', ');
const lines = [
  '/* Generated from packages/design-tokens by `npm run generate`. */',
  ':root {',
  ...formatVariables('page', { gradient: `linear-gradient(to bottom right, ${stops})` }),
  ...formatVariables('color', colors),
  ...Object.entries(tones).flatMap(([name, tone]) => formatVariables(name, tone)),
  ...formatVariables('radius', radii),
  ...formatVariables('shadow', shadows),
  '}',
];
writeFileSync(OUTPUT_PATH, `${lines.join('\n')}\n`);
