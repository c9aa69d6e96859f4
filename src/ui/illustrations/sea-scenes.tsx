import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/ui/theme';

import { Bird, Cloud, FrontWave, Sea, Sparkle, Stroke } from './shapes';

function Sailboat(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Path d="M97 30V92H58Q70 54 97 30Z" fill={colors.paper} />
      <Path d="M104 44Q126 62 134 92H104Z" fill={colors.sun} />
      <Stroke d="M100 24V100" color={colors.seaDark} />
      <Path d="M101 20L116 25L101 30Z" fill={colors.coral} />
      <Path d="M56 98H144Q138 120 120 122H80Q62 120 56 98Z" fill={colors.coral} />
    </>
  );
}

export function SunriseScene(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Stroke
        d="M100 40V30M70 50L64 42M130 50L136 42M54 74L45 71M146 74L155 71"
        color={colors.sun}
        width={4}
      />
      <Circle cx={100} cy={86} r={34} fill={colors.sun} />
      <Cloud x={30} y={46} />
      <Bird x={146} y={32} />
      <Sea />
      <Stroke d="M78 101H122M90 109H110" color={colors.paper} />
      <FrontWave />
    </>
  );
}

export function LighthouseScene(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Circle cx={66} cy={80} r={24} fill={colors.sun} />
      <Cloud x={36} y={42} />
      <Bird x={90} y={30} />
      <Path d="M134 42L200 22V62Z" fill={colors.cloud} />
      <Sea />
      <Path d="M92 124Q104 98 134 98T196 118V140H92Z" fill={colors.sand} />
      <Path d="M125 52H143L148 106H120Z" fill={colors.paper} />
      <Path d="M124 63H144L145 74H123ZM122 85H146L147 96H121Z" fill={colors.coral} />
      <Rect x={127} y={36} width={14} height={14} rx={2} fill={colors.sun} />
      <Rect x={121} y={48} width={26} height={5} rx={2.5} fill={colors.seaDark} />
      <Path d="M123 37L134 25L145 37Z" fill={colors.seaDark} />
      <G transform="translate(22 66) scale(0.4)">
        <Sailboat />
      </G>
      <FrontWave />
    </>
  );
}

export function NightScene(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Path d="M108 26A28 28 0 1 0 128 68A24 24 0 0 1 108 26Z" fill={colors.sun} />
      <Sparkle x={138} y={38} />
      <Sparkle x={54} y={52} />
      <Circle cx={156} cy={62} r={2} fill={colors.sun} />
      <Circle cx={66} cy={28} r={2} fill={colors.sun} />
      <Cloud x={112} y={78} />
      <Sea />
      <Stroke d="M84 102H116M93 110H107" color={colors.paper} />
      <FrontWave />
    </>
  );
}

/** A level curve of two doses. */
const TIDE_PATH = 'M0 108H46V58C60 76 76 86 94 91V38C118 74 152 96 200 104';

export function TideScene(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Circle cx={150} cy={42} r={11} fill={colors.sun} />
      <Sea />
      <Path d={`${TIDE_PATH}V150H0Z`} fill={colors.sea} />
      <Stroke d={TIDE_PATH} color={colors.paper} width={4} />
      <Circle cx={138} cy={81.5} r={7} fill={colors.paper} />
      <Circle cx={138} cy={81.5} r={4} fill={colors.coral} />
      <Stroke d="M58 120H104M116 120H130M86 131H118" color={colors.seaLight} />
    </>
  );
}

export function CloudScene(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Circle cx={142} cy={40} r={13} fill={colors.sun} />
      <Sea />
      <Path
        d="M70 86A18 18 0 0 1 68 50A28 28 0 0 1 122 44A21 21 0 1 1 130 86Z"
        fill={colors.paper}
      />
      <Stroke d="M99 74V50M88 60L99 49L110 60" color={colors.seaDark} width={4} />
      <Circle cx={99} cy={97} r={2.5} fill={colors.paper} />
      <Circle cx={99} cy={107} r={2.5} fill={colors.paper} />
      <FrontWave />
    </>
  );
}

export function BellBuoyScene(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Sea />
      <Stroke d="M78 104L82 50Q84 32 100 32T118 50L122 104" color={colors.coral} width={5} />
      <Stroke d="M100 34V48" color={colors.coral} />
      <Circle cx={100} cy={79} r={4} fill={colors.coral} />
      <Path d="M86 77Q90 71 90 60A10 12 0 0 1 110 60Q110 71 114 77Z" fill={colors.sun} />
      <Stroke
        d="M66 48Q60 60 66 72M54 42Q45 60 54 78M134 48Q140 60 134 72M146 42Q155 60 146 78"
        color={colors.sea}
      />
      <Rect x={68} y={98} width={64} height={28} rx={8} fill={colors.coral} />
      <Rect x={68} y={106} width={64} height={6} rx={0} fill={colors.paper} />
      <FrontWave />
    </>
  );
}

export function LifebuoyScene(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Cloud x={28} y={52} />
      <Bird x={146} y={42} />
      <Sea />
      <Stroke d="M100 54A30 30 0 0 1 100 114A30 30 0 0 1 100 54" color={colors.paper} width={18} />
      <Path
        d="M85 48A39 39 0 0 1 115 48L108 64.6A21 21 0 0 0 92 64.6ZM136 69A39 39 0 0 1 136 99L119.4 92A21 21 0 0 0 119.4 76ZM115 120A39 39 0 0 1 85 120L92 103.4A21 21 0 0 0 108 103.4ZM64 99A39 39 0 0 1 64 69L80.6 76A21 21 0 0 0 80.6 92Z"
        fill={colors.coral}
      />
      <FrontWave />
    </>
  );
}

export function BottleScene(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Circle cx={52} cy={50} r={12} fill={colors.sun} />
      <Cloud x={138} y={72} />
      <Sea />
      <G transform="rotate(38 100 90)">
        <Rect x={93} y={34} width={14} height={14} rx={3} fill={colors.sandDark} />
        <Path d="M91 44H109V60Q121 66 121 78V122H79V78Q79 66 91 60Z" fill={colors.paper} />
        <Rect x={92} y={72} width={16} height={42} rx={4} fill={colors.sun} />
        <Rect x={91} y={88} width={18} height={5} rx={2} fill={colors.coral} />
      </G>
      <FrontWave />
    </>
  );
}

export function SailboatScene(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Circle cx={150} cy={50} r={12} fill={colors.sun} />
      <Cloud x={28} y={54} />
      <Sea />
      <Sailboat />
      <FrontWave />
    </>
  );
}
