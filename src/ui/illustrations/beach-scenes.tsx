import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/ui/theme';

import { Beach, Bird, Cloud, Sparkle, Stroke } from './shapes';

export function StarfishScene(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Sparkle x={50} y={50} />
      <Sparkle x={150} y={42} />
      <Beach />
      <Ellipse cx={100} cy={126} rx={36} ry={4} fill={colors.sandDark} />
      <Path
        d="M94 44Q100 32 106 44L116 68L141 71Q153 74 144 83L125 98L130 120Q131 131 120 126L100 114L80 126Q69 131 70 120L75 98L56 83Q47 74 59 71L84 68Z"
        fill={colors.coral}
      />
      <Stroke
        d="M87 85Q90 81 93 85M107 85Q110 81 113 85M93 94Q100 101 107 94"
        color={colors.outline}
        width={2.5}
      />
      <Circle cx={100} cy={56} r={2} fill={colors.paper} />
      <Circle cx={134} cy={78} r={2} fill={colors.paper} />
      <Circle cx={66} cy={78} r={2} fill={colors.paper} />
    </>
  );
}

export function TideGaugeScene(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Circle cx={146} cy={48} r={13} fill={colors.sun} />
      <Cloud x={30} y={58} />
      <Beach />
      <Ellipse cx={100} cy={126} rx={26} ry={4} fill={colors.sandDark} />
      <Rect x={84} y={28} width={32} height={98} rx={7} fill={colors.paper} />
      <Stroke
        d="M91 42H105M91 54H98M91 66H105M91 78H98M91 90H105M91 102H98M91 114H105"
        color={colors.seaDark}
      />
      <Path d="M119 78L132 70V86Z" fill={colors.coral} />
    </>
  );
}

export function VialScene(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Cloud x={26} y={56} />
      <Sparkle x={146} y={46} />
      <Beach />
      <Ellipse cx={100} cy={126} rx={44} ry={4} fill={colors.sandDark} />
      <Path
        d="M80 50H104V58Q116 62 116 72V116Q116 126 106 126H78Q68 126 68 116V72Q68 62 80 58Z"
        fill={colors.paper}
      />
      <Path
        d="M73 88Q82 82 92 88T111 88V115Q111 121 105 121H79Q73 121 73 115Z"
        fill={colors.seaDark}
      />
      <Rect x={75} y={38} width={34} height={14} rx={5} fill={colors.coral} />
      <Circle cx={86} cy={106} r={3} fill={colors.seaLight} />
      <Circle cx={98} cy={99} r={2} fill={colors.seaLight} />
      <G transform="rotate(28 134 110)">
        <Rect x={126} y={92} width={16} height={35} rx={8} fill={colors.paper} />
        <Path d="M126 110V100A8 8 0 0 1 142 100V110Z" fill={colors.coral} />
      </G>
    </>
  );
}

export function CalendarScene(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Circle cx={152} cy={50} r={12} fill={colors.sun} />
      <Bird x={36} y={56} />
      <Beach />
      <Ellipse cx={100} cy={126} rx={44} ry={4} fill={colors.sandDark} />
      <Rect x={60} y={44} width={80} height={82} rx={11} fill={colors.paper} />
      <Path d="M60 66V55Q60 44 71 44H129Q140 44 140 55V66Z" fill={colors.coral} />
      <Stroke d="M80 38V50M120 38V50" color={colors.seaDark} width={5} />
      <Stroke d="M75 81H106M75 111H90" color={colors.sea} width={7} />
      <Stroke d="M94 96H125" color={colors.sun} width={7} />
      <Circle cx={125} cy={81} r={3.5} fill={colors.sand} />
      <Circle cx={75} cy={96} r={3.5} fill={colors.sand} />
      <Circle cx={108} cy={111} r={3.5} fill={colors.sand} />
    </>
  );
}

export function MapPinScene(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Cloud x={28} y={56} />
      <Bird x={144} y={44} />
      <Beach />
      <Ellipse cx={100} cy={126} rx={18} ry={4} fill={colors.sandDark} />
      <Path d="M100 124Q70 90 70 68A30 30 0 0 1 130 68Q130 90 100 124Z" fill={colors.coral} />
      <Circle cx={100} cy={68} r={12} fill={colors.paper} />
      <Circle cx={62} cy={126} r={3} fill={colors.seaDark} />
      <Circle cx={76} cy={135} r={3} fill={colors.seaDark} />
      <Circle cx={126} cy={133} r={3} fill={colors.seaDark} />
      <Circle cx={142} cy={121} r={3} fill={colors.seaDark} />
    </>
  );
}

export function SignpostScene(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Cloud x={140} y={62} />
      <Bird x={36} y={54} />
      <Beach />
      <Ellipse cx={100} cy={126} rx={20} ry={4} fill={colors.sandDark} />
      <Stroke d="M100 32V124" color={colors.seaDark} width={6} />
      <Path d="M72 40H126L138 52L126 64H72Z" fill={colors.paper} />
      <Circle cx={85} cy={52} r={6} fill={colors.sun} />
      <Stroke d="M98 52H120" color={colors.sea} width={4} />
      <Path d="M128 71H74L62 83L74 95H128Z" fill={colors.coral} />
      <Path d="M116 76A7 7 0 1 0 122 86A7 7 0 0 1 116 76Z" fill={colors.paper} />
      <Stroke d="M79 83H100" color={colors.paper} width={4} />
    </>
  );
}

export function PebbleStackScene(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Cloud x={26} y={58} />
      <Bird x={142} y={46} />
      <Beach />
      <Ellipse cx={100} cy={126} rx={42} ry={4} fill={colors.sandDark} />
      <Ellipse cx={100} cy={112} rx={38} ry={15} fill={colors.seaDark} />
      <Ellipse cx={97} cy={86} rx={29} ry={12} fill={colors.paper} />
      <Ellipse cx={102} cy={65} rx={21} ry={10} fill={colors.coral} />
      <Ellipse cx={99} cy={48} rx={12} ry={8} fill={colors.sun} />
    </>
  );
}

export function MagnifierScene(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Cloud x={138} y={54} />
      <Beach />
      <Ellipse cx={100} cy={126} rx={40} ry={4} fill={colors.sandDark} />
      <Stroke d="M116 96L136 120" color={colors.seaDark} width={9} />
      <Circle cx={94} cy={70} r={35} fill={colors.seaDark} />
      <Circle cx={94} cy={70} r={29} fill={colors.paper} />
      <Path d="M88 86L76 68Q76 58 85 58Q94 49 103 58Q112 58 112 68L100 86Z" fill={colors.coral} />
      <Stroke d="M94 80V62M90 80L85 66M98 80L103 66" color={colors.paper} width={1.5} />
    </>
  );
}

export function SandcastleScene(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Cloud x={28} y={54} />
      <Sparkle x={148} y={46} />
      <Beach />
      <Stroke d="M100 30V68" color={colors.seaDark} />
      <Path d="M101 28L126 38L101 48Z" fill={colors.coral} />
      <Path d="M60 126L63 88H71V94H78V88H122V94H129V88H137L140 126Z" fill={colors.sandDark} />
      <Path d="M80 126L83 62H91V68H96V62H104V68H109V62H117L120 126Z" fill={colors.sun} />
      <Path d="M92 126V112A8 8 0 0 1 108 112V126Z" fill={colors.seaDark} />
      <Rect x={97} y={80} width={6} height={11} rx={3} fill={colors.seaDark} />
    </>
  );
}

export function ChestScene(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Sparkle x={52} y={48} />
      <Sparkle x={146} y={40} />
      <Beach />
      <Ellipse cx={100} cy={126} rx={48} ry={4} fill={colors.sandDark} />
      <Rect x={60} y={80} width={80} height={46} rx={7} fill={colors.seaDark} />
      <Path d="M58 86V76Q58 54 80 54H120Q142 54 142 76V86Z" fill={colors.coral} />
      <Path d="M76 54H83V126H76ZM117 54H124V126H117Z" fill={colors.sun} />
      <Rect x={91} y={77} width={18} height={21} rx={5} fill={colors.paper} />
      <Stroke d="M100 85V91" color={colors.outline} width={4} />
    </>
  );
}
