import { vars } from 'nativewind';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { PALETTES, type ColorScheme, type Palette } from './colors';

const ColorSchemeContext = createContext<ColorScheme>('light');
const COLOR_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

interface PaletteProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Supplies one palette to both Tailwind classes and colour props. */
export function PaletteProvider({ colorScheme, children }: PaletteProviderProps): ReactElement {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View style={COLOR_VARIABLES[colorScheme]} className="flex-1 bg-background">
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function useActiveColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useActiveColorScheme()];
}
