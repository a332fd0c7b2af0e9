export const THEME_IDS = ['ocean', 'slate', 'fern', 'dusk', 'clay'] as const;

export type ThemeId = (typeof THEME_IDS)[number];
export type ColorScheme = 'light' | 'dark';
export type Gradient = readonly [string, string, ...string[]];

/** The color tokens that differ between themes. */
export interface ThemeColors {
  background: Gradient;
  glow: string;
  /** Sheets, dialogs and toasts. */
  surface: string;
  tabBar: string;
  /** Links and selection. */
  accent: string;
}

export interface ThemeDefinition extends Record<ColorScheme, ThemeColors> {
  label: string;
  isPremium: boolean;
  header: Gradient;
  buttonFill: string;
}

const LIGHT_SURFACES = { surface: '#FFFFFF', tabBar: '#FFFFFF' };

export const THEMES: Record<ThemeId, ThemeDefinition> = {
  ocean: {
    label: 'Ocean',
    isPremium: false,
    header: ['#0A5FD9', '#076FC4', '#077A9C'],
    buttonFill: '#0B6BE6',
    dark: {
      background: ['#071226', '#0A1830', '#060B18'],
      glow: '#087CFF2E',
      surface: '#13223C',
      tabBar: '#060A14',
      accent: '#7DBCFF',
    },
    light: {
      background: ['#EDF3FD', '#F5F8FE', '#F9FBFF'],
      glow: '#087CFF14',
      accent: '#0A5CC7',
      ...LIGHT_SURFACES,
    },
  },
  slate: {
    label: 'Slate',
    isPremium: false,
    header: ['#3B4860', '#5A6A85'],
    buttonFill: '#52648A',
    dark: {
      background: ['#11151D', '#171C26', '#0B0E14'],
      glow: '#8CA3CC24',
      surface: '#212836',
      tabBar: '#0A0C11',
      accent: '#D6E2FF',
    },
    light: {
      background: ['#EFF2F6', '#F5F7FA', '#FAFBFC'],
      glow: '#5A6A8514',
      accent: '#2A3C66',
      ...LIGHT_SURFACES,
    },
  },
  fern: {
    label: 'Fern',
    isPremium: true,
    header: ['#12704A', '#4C7A1E'],
    buttonFill: '#177A50',
    dark: {
      background: ['#07170F', '#0B1F16', '#050F0A'],
      glow: '#22B57324',
      surface: '#132B20',
      tabBar: '#040C08',
      accent: '#86DDAE',
    },
    light: {
      background: ['#EDF7F0', '#F5FAF5', '#FAFDF9'],
      glow: '#22B57314',
      accent: '#0F6542',
      ...LIGHT_SURFACES,
    },
  },
  dusk: {
    label: 'Dusk',
    isPremium: true,
    header: ['#5B3FC4', '#A23A8C'],
    buttonFill: '#7049D6',
    dark: {
      background: ['#140D26', '#1B1230', '#0C0818'],
      glow: '#8B5CF62E',
      surface: '#261B40',
      tabBar: '#0A0714',
      accent: '#C7B0FF',
    },
    light: {
      background: ['#F4F0FD', '#F9F5FD', '#FDFAFE'],
      glow: '#8B5CF614',
      accent: '#5B38BE',
      ...LIGHT_SURFACES,
    },
  },
  clay: {
    label: 'Clay',
    isPremium: true,
    header: ['#A8452A', '#96620F'],
    buttonFill: '#B24C2B',
    dark: {
      background: ['#1C100B', '#23150E', '#110A07'],
      glow: '#F0763C24',
      surface: '#312018',
      tabBar: '#0E0805',
      accent: '#FFB592',
    },
    light: {
      background: ['#FCF3EC', '#FCF7F2', '#FEFBF8'],
      glow: '#F0763C14',
      accent: '#963B1F',
      ...LIGHT_SURFACES,
    },
  },
};
