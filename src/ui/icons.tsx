import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from './theme';
import { iconSizes, type ColorName } from './tokens';

const glyphs = {
  // Tabs
  today: 'sunny-outline',
  todaySelected: 'sunny',
  calendar: 'calendar-clear-outline',
  calendarSelected: 'calendar-clear',
  levels: 'analytics-outline',
  levelsSelected: 'analytics',
  sites: 'body-outline',
  sitesSelected: 'body',
  compounds: 'flask-outline',
  compoundsSelected: 'flask',
  // Navigation
  back: 'chevron-back',
  forward: 'chevron-forward',
  expand: 'chevron-down',
  collapse: 'chevron-up',
  close: 'close',
  more: 'ellipsis-horizontal',
  settings: 'settings-outline',
  external: 'open-outline',
  // Actions
  add: 'add',
  remove: 'remove',
  check: 'checkmark',
  edit: 'create-outline',
  delete: 'trash-outline',
  undo: 'arrow-undo-outline',
  retry: 'refresh',
  search: 'search',
  clear: 'close-circle',
  filter: 'funnel-outline',
  customize: 'options-outline',
  moveUp: 'arrow-up',
  moveDown: 'arrow-down',
  swap: 'swap-horizontal',
  copy: 'copy-outline',
  archive: 'archive-outline',
  pause: 'pause-outline',
  resume: 'play-outline',
  stop: 'stop-circle-outline',
  skip: 'play-skip-forward-outline',
  show: 'eye-outline',
  hide: 'eye-off-outline',
  // Status
  done: 'checkmark-circle',
  pending: 'ellipse-outline',
  info: 'information-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
  help: 'help-circle-outline',
  offline: 'cloud-offline-outline',
  // Protocol
  vial: 'beaker-outline',
  schedule: 'calendar-outline',
  time: 'time-outline',
  history: 'receipt-outline',
  cycle: 'sync-outline',
  repeat: 'repeat',
  halfLife: 'hourglass-outline',
  routine: 'list-outline',
  stack: 'layers-outline',
  library: 'library-outline',
  citation: 'book-outline',
  category: 'pricetag-outline',
  site: 'locate-outline',
  note: 'document-text-outline',
  phaseChange: 'flag-outline',
  peak: 'trending-up',
  trough: 'trending-down',
  statistics: 'stats-chart-outline',
  // Routes of administration
  topical: 'hand-left-outline',
  other: 'shapes-outline',
  // Health and goals
  health: 'heart-outline',
  weight: 'scale-outline',
  water: 'water-outline',
  sleep: 'moon-outline',
  mood: 'happy-outline',
  workout: 'barbell-outline',
  sideEffect: 'bandage-outline',
  nutrition: 'restaurant-outline',
  goal: 'trophy-outline',
  streak: 'flame-outline',
  insight: 'sparkles-outline',
  // Settings, data and account
  reminder: 'notifications-outline',
  reminderOff: 'notifications-off-outline',
  alarm: 'alarm-outline',
  units: 'speedometer-outline',
  appearance: 'contrast-outline',
  data: 'server-outline',
  export: 'share-outline',
  import: 'download-outline',
  file: 'document-outline',
  spreadsheet: 'grid-outline',
  print: 'print-outline',
  backup: 'cloud-upload-outline',
  backupDone: 'cloud-done-outline',
  restore: 'cloud-download-outline',
  account: 'person-circle-outline',
  signIn: 'log-in-outline',
  signOut: 'log-out-outline',
  mail: 'mail-outline',
  code: 'keypad-outline',
  lock: 'lock-closed-outline',
  privacy: 'shield-checkmark-outline',
  device: 'phone-portrait-outline',
} as const satisfies Record<string, keyof typeof Ionicons.glyphMap>;

/** Ionicons has no syringe or capsule. These paths match its stroke on a 24-point grid. */
const customPaths = {
  injection:
    'M14 5.5 18.5 10 10 18.5H5.5V14ZM12.5 4 20 11.5M16.25 7.75 19.5 4.5M17.5 2.5 21.5 6.5M5.5 18.5 2.5 21.5M8.3 11.2 10.1 13M11.1 8.4 12.9 10.2',
  oral: 'M12.4 4.9a4.74 4.74 0 0 1 6.7 6.7l-7.5 7.5a4.74 4.74 0 0 1-6.7-6.7ZM8.65 8.65l6.7 6.7',
} as const;

type CustomIconName = keyof typeof customPaths;
export type IconName = keyof typeof glyphs | CustomIconName;

/** Pass to `useFonts` so that icons are drawn in the first frame. */
export const iconFonts = Ionicons.font;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value that overrides `color`, such as a compound colour. */
  tint?: string;
};

function isCustomIcon(name: IconName): name is CustomIconName {
  return name in customPaths;
}

/** Decorative: the surrounding control or text supplies the accessible name. */
export function Icon({
  name,
  size = iconSizes.medium,
  color = 'text',
  tint,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const resolvedColor = tint ?? colors[color];
  if (!isCustomIcon(name)) {
    // The Ionicons component would check for its font on every mount. `iconFonts` loads it once.
    return (
      <Text
        aria-hidden
        selectable={false}
        allowFontScaling={false}
        style={[styles.glyph, { fontSize: size, color: resolvedColor }]}
      >
        {String.fromCodePoint(Number(Ionicons.glyphMap[glyphs[name]]))}
      </Text>
    );
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.drawing}>
      <Path
        d={customPaths[name]}
        fill="none"
        stroke={resolvedColor}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily() },
  drawing: { flexShrink: 0 },
});
