import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import { useTheme } from '@/ui/theme';

import * as beachScenes from './beach-scenes';
import * as seaScenes from './sea-scenes';

const scenes = {
  welcome: seaScenes.LighthouseScene,
  units: beachScenes.TideGaugeScene,
  emptyToday: seaScenes.SunriseScene,
  allDone: beachScenes.StarfishScene,
  restDay: seaScenes.NightScene,
  compounds: beachScenes.VialScene,
  calendar: beachScenes.CalendarScene,
  levels: seaScenes.TideScene,
  sites: beachScenes.MapPinScene,
  routines: beachScenes.SignpostScene,
  stacks: beachScenes.PebbleStackScene,
  noMatch: beachScenes.MagnifierScene,
  goals: beachScenes.SandcastleScene,
  healthDay: seaScenes.SailboatScene,
  backup: seaScenes.CloudScene,
  data: beachScenes.ChestScene,
  reminders: seaScenes.BellBuoyScene,
  error: seaScenes.LifebuoyScene,
  notFound: seaScenes.BottleScene,
};

export type IllustrationName = keyof typeof scenes;

/** Every scene is drawn on a 200 by 150 grid and clipped to this outline. */
const FRAME_PATH =
  'M104 6C156 6 188 36 188 80C188 124 152 145 100 145C46 145 12 124 12 82C12 38 50 6 104 6Z';

type IllustrationProps = { name: IllustrationName; width?: number };

export function Illustration({
  name,
  width = name === 'welcome' ? 280 : 200,
}: IllustrationProps): ReactElement {
  const colors = useTheme().illustrationColors;
  const clipId = useId();
  const Scene = scenes[name];
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={width} height={width * 0.75} viewBox="0 0 200 150">
        <Defs>
          <ClipPath id={clipId}>
            <Path d={FRAME_PATH} />
          </ClipPath>
        </Defs>
        <Path d={FRAME_PATH} fill={colors.sky} />
        <G clipPath={`url(#${clipId})`}>
          <Scene />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'center' } });
