import {
  Badge,
  Button,
  Card,
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
  Menu,
  Modal,
  Select,
  Table,
  Tooltip,
  type CSSVariablesResolver,
  type VariantColorsResolver,
} from '@mantine/core';

const PALETTES = {
  dark: {
    background: '#0B0E14',
    barBackground: '#13161E',
    surface: '#1A1D23',
    surfaceRaised: '#21252E',
    border: 'rgb(255 255 255 / 10%)',
    inputBorder: 'rgb(255 255 255 / 18%)',
    text: '#F0F2F5',
    textSecondary: '#9CA3AF',
    accent: '#8FB0FF',
    success: '#5FD07A',
    warning: '#F5B942',
    danger: '#FF8A73',
  },
  light: {
    background: '#EDEEF2',
    barBackground: '#F8F9FB',
    surface: '#FFFFFF',
    surfaceRaised: '#F0F1F5',
    border: 'rgb(0 0 0 / 10%)',
    inputBorder: 'rgb(0 0 0 / 18%)',
    text: '#111827',
    textSecondary: '#5B6472',
    accent: '#2F5FCC',
    success: '#256B2A',
    warning: '#8A5A00',
    danger: '#A84020',
  },
};

const TONES = ['accent', 'success', 'warning', 'danger', 'neutral'] as const;

/** A value for any `color` or `c` prop. In CSS and charts: `var(--foyer-accent)`. */
export type Tone = (typeof TONES)[number];

function createTint(color: string, percent: number): string {
  return `color-mix(in srgb, ${color} ${percent}%, transparent)`;
}

function createVariables(palette: typeof PALETTES.dark) {
  const variables: Record<string, string> = {
    '--foyer-background': palette.background,
    '--foyer-bar-background': palette.barBackground,
    '--foyer-surface': palette.surface,
    '--foyer-surface-raised': palette.surfaceRaised,
    '--foyer-border': palette.border,
    '--foyer-input-border': palette.inputBorder,
    '--mantine-color-body': palette.surface,
    '--mantine-color-text': palette.text,
    '--mantine-color-dimmed': palette.textSecondary,
    '--mantine-color-placeholder': palette.textSecondary,
    '--mantine-color-anchor': palette.accent,
    '--mantine-color-error': palette.danger,
    '--mantine-color-default': palette.surface,
    '--mantine-color-default-hover': palette.surfaceRaised,
    '--mantine-color-default-color': palette.text,
    '--mantine-color-default-border': palette.inputBorder,
  };
  for (const tone of TONES) {
    const color = tone === 'neutral' ? palette.textSecondary : palette[tone];
    variables[`--foyer-${tone}`] = color;
    variables[`--mantine-color-${tone}-text`] = color;
    variables[`--mantine-color-${tone}-light`] = createTint(color, 12);
    variables[`--mantine-color-${tone}-light-hover`] = createTint(color, 18);
    variables[`--mantine-color-${tone}-light-color`] = color;
  }
  return variables;
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  dark: createVariables(PALETTES.dark),
  light: createVariables(PALETTES.light),
});

/** Gives the light variant the tinted border of the phone app's badges. */
const resolveVariantColors: VariantColorsResolver = input => {
  const colors = defaultVariantColorsResolver(input);
  return input.variant === 'light'
    ? {...colors, border: `1px solid ${createTint(colors.color, 26)}`}
    : colors;
};

export const theme = createTheme({
  fontFamily: "'Inter Variable', system-ui, sans-serif",
  headings: {
    fontWeight: '800',
    sizes: {
      h1: {fontSize: '2rem', lineHeight: '1.2'},
      h2: {fontSize: '1.125rem', lineHeight: '1.3', fontWeight: '700'},
      h3: {fontSize: '1rem', lineHeight: '1.4', fontWeight: '700'},
    },
  },
  primaryColor: 'accent',
  primaryShade: {light: 7, dark: 6},
  // These are the fills behind white labels. Text and tints come from PALETTES.
  colors: {
    accent: [
      '#EDF2FF',
      '#DBE5FF',
      '#C2D3FF',
      '#A8C1FF',
      '#8FB0FF',
      '#5B8CFF',
      '#3B6AD9',
      '#2F5FCC',
      '#2B50B8',
      '#23429A',
    ],
    dark: [
      '#F0F2F5',
      '#C5CAD3',
      '#9CA3AF',
      '#6B7280',
      '#31353E',
      '#2A2E38',
      '#21252E',
      '#1A1D23',
      '#13161E',
      '#0B0E14',
    ],
    success: colorsTuple('#15803D'),
    warning: colorsTuple('#8A5A00'),
    danger: colorsTuple('#C62828'),
    neutral: colorsTuple('#5B6472'),
  },
  variantColorResolver: resolveVariantColors,
  radius: {xs: '6px', sm: '8px', md: '12px', lg: '16px', xl: '24px'},
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Badge: Badge.extend({
      defaultProps: {
        variant: 'light',
        radius: 'sm',
        tt: 'none',
        miw: 'max-content',
      },
    }),
    Button: Button.extend({defaultProps: {fw: 700}}),
    Card: Card.extend({
      defaultProps: {withBorder: true, radius: 'lg', padding: 'lg'},
    }),
    Menu: Menu.extend({defaultProps: {shadow: 'md', position: 'bottom-end'}}),
    Modal: Modal.extend({
      defaultProps: {
        centered: true,
        radius: 'xl',
        padding: 'lg',
        overlayProps: {backgroundOpacity: 0.6, blur: 2},
        closeButtonProps: {'aria-label': 'Close'},
      },
    }),
    Select: Select.extend({
      defaultProps: {allowDeselect: false, checkIconPosition: 'right'},
    }),
    Table: Table.extend({
      defaultProps: {verticalSpacing: 'sm', horizontalSpacing: 'lg'},
    }),
    Tooltip: Tooltip.extend({defaultProps: {radius: 'sm'}}),
  },
});
