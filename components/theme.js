// Design tokens. This module is plain data: every layer and tailwind.config.js import it.

export const colors = {
  background: '#09090b',
  card: '#18181b',
  control: '#27272a',
  raised: '#3f3f46',
  hairline: 'rgba(255,255,255,0.09)',
  toolbar: 'rgba(9,9,11,0.84)',
  backdrop: 'rgba(0,0,0,0.7)',
  outline: 'rgba(0,0,0,0.6)',

  primary: '#fafafa',
  thumb: '#fafafa',
  secondary: '#a1a1aa',
  accent: '#facc15',
  accentTint: 'rgba(250,204,21,0.14)',
  onAccent: '#09090b',
  good: '#10b981',
  goodTint: 'rgba(16,185,129,0.14)',
  warning: '#fbbf24',
  warningTint: 'rgba(251,191,36,0.12)',
  danger: '#f87171',
  dangerTint: 'rgba(239,68,68,0.14)',

  todayArc: '#facc15',
  juneArc: '#fb923c',
  decemberArc: '#60a5fa',
  moonArc: '#e4e4e7',
  blocked: '#ef4444',

  skyZenith: '#1e3a5f',
  skyHorizon: '#2b5d9b',
  ground: '#09090b',
  overhang: '#3f3f46',
  night: '#0f172a',
  blueHour: '#3b82f6',
  goldenHour: '#f59e0b',
  daylight: '#7dd3fc',
}

/** Red on black, which preserves dark adaptation. Text colours keep a contrast of 4.5:1. */
export const nightColors = {
  background: '#000000',
  card: '#0d0000',
  control: '#1f0303',
  raised: '#330606',
  hairline: 'rgba(255,60,48,0.25)',
  toolbar: 'rgba(0,0,0,0.88)',
  backdrop: 'rgba(0,0,0,0.8)',
  outline: 'rgba(0,0,0,0.8)',

  primary: '#ff4d42',
  thumb: '#7a1410',
  secondary: '#f2382e',
  accent: '#f2382e',
  accentTint: 'rgba(255,60,48,0.14)',
  onAccent: '#000000',
  good: '#ff4d42',
  goodTint: 'rgba(255,60,48,0.14)',
  warning: '#ff4d42',
  warningTint: 'rgba(255,60,48,0.12)',
  danger: '#ff4d42',
  dangerTint: 'rgba(255,60,48,0.14)',

  todayArc: '#d92d24',
  juneArc: '#8f1c17',
  decemberArc: '#8f1c17',
  moonArc: '#ff4d42',
  blocked: '#7a1410',

  skyZenith: '#1a0202',
  skyHorizon: '#330606',
  ground: '#000000',
  overhang: '#4d0b08',
  night: '#1a0202',
  blueHour: '#4d0b08',
  goldenHour: '#8f1c17',
  daylight: '#c2271f',
}

/** The light palette of the PDF and PNG exports. */
export const printColors = {
  ...colors,
  background: '#ffffff',
  card: '#f4f4f5',
  control: '#e4e4e7',
  raised: '#d4d4d8',
  hairline: '#e4e4e7',

  primary: '#18181b',
  secondary: '#52525b',
  accent: '#eab308',
  good: '#047857',
  warning: '#92400e',
  warningTint: '#fef3c7',

  todayArc: '#ca8a04',
  juneArc: '#ea580c',
  decemberArc: '#2563eb',
  blocked: '#dc2626',

  skyZenith: '#eff6ff',
  skyHorizon: '#bfdbfe',
  ground: '#a8a8b3',
  overhang: '#63636e',
}

/** The emblem is lighter than a report's diagram, because no card lies behind it. */
export const emblemColors = {
  ...colors,
  skyZenith: '#1c4486',
  skyHorizon: '#4c9aec',
  decemberArc: '#dbeafe',
  ground: '#101a2e',
  rim: '#3f74bd',
}

/** Dims the camera picture and leaves mostly red, as the rest of night mode does. */
export const NIGHT_FILTER_COLOR = 'rgba(36,0,0,0.74)'

export const radii = { card: 20, control: 12 }

/** One family per weight: Android does not select a custom font's weight from fontWeight. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  display: 'Outfit_600SemiBold',
}

export const MIN_TOUCH_SIZE = 44
export const SCREEN_PADDING = 16
export const CARD_PADDING = 16
