import { createContext, use } from 'react';

import { palettes, type Palette } from '../config/palette';

export const PaletteContext = createContext<Palette>(palettes.light);

export function usePalette(): Palette {
  return use(PaletteContext);
}
