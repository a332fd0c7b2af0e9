export interface TrackerColor {
  hex: string;
  label: string;
}

export const DEFAULT_TRACKER_COLOR = '#4DA3FF';

export const FREE_COLORS: readonly TrackerColor[] = [
  { hex: '#34D399', label: 'Mint' },
  { hex: '#4DA3FF', label: 'Blue' },
  { hex: '#FBBF4A', label: 'Amber' },
  { hex: '#F58AB8', label: 'Pink' },
  { hex: '#A78BFA', label: 'Violet' },
  { hex: '#2CCDE8', label: 'Cyan' },
  { hex: '#FB9A55', label: 'Orange' },
  { hex: '#A3D94A', label: 'Lime' },
];

export const PREMIUM_COLORS: readonly TrackerColor[] = [
  { hex: '#E37B6B', label: 'Terracotta' },
  { hex: '#D9B88F', label: 'Sand' },
  { hex: '#8FB996', label: 'Sage' },
  { hex: '#2BB3A3', label: 'Teal' },
  { hex: '#7C8CF8', label: 'Indigo' },
  { hex: '#DA7FE8', label: 'Orchid' },
  { hex: '#EBDD5C', label: 'Lemon' },
  { hex: '#9AA9C0', label: 'Steel' },
];
