import type { ReactNode } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/shared/theme/theme';

import { Halo, Hill, Star, Stroke, Sun } from './scene-parts';

export function RainCloudScene(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Sun x={204} y={42} radius={24} />
      <Hill ridge="M0 84L48 50L84 78L104 68L170 108L252 74L274 84L318 46L360 78" color="hillFar" />
      <Hill ridge="M0 104L36 86L110 108L176 114L246 102L300 84L360 106" color="hillMiddle" />
      <Path
        d="M132 62A14 14 0 0 1 132 34A22 22 0 0 1 173 27A16 16 0 0 1 194 40A11 11 0 0 1 196 62Z"
        fill={colors.mood2}
      />
      <Stroke
        path="M136 70l-3 9M152 70l-3 9M168 70l-3 9M184 70l-3 9M140 84l-2 6M156 85l-3 9M172 85l-3 9"
        color="mood2"
        width={2}
      />
      <Hill ridge="M0 116C60 110 120 124 180 124S300 110 360 118" color="hero" />
    </>
  );
}

export function LighthouseScene(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Halo x={116} y={34} radius={16} />
      <Path d="M116 34L360 0V72Z" fill={colors.highlight} opacity={0.2} />
      <Path d="M116 34L360 20V50Z" fill={colors.highlight} opacity={0.25} />
      <Hill ridge="M0 80H360" color="hillFar" />
      <Stroke path="M204 89H232M244 95H262M306 90H336" color="onHero" width={1.3} />
      <Path d="M282 78V56L296 78ZM279 78V63L271 78ZM268 81H298L293 86H273Z" fill={colors.accent} />
      <Hill ridge="M0 104q22 -9 45 0t45 0t45 0t45 0t45 0t45 0t45 0t45 0" color="hillMiddle" />
      <Path d="M107 43H125L131 106H101Z" fill={colors.onHero} />
      <Path
        d="M105.8 56H126.2L127.3 67H104.7ZM103.6 79H128.4L129.5 90H102.5Z"
        fill={colors.accent}
      />
      <Rect x={109} y={27} width={14} height={14} fill={colors.highlight} />
      <Path d="M105 28L116 16L127 28ZM103 40H129V44H103Z" fill={colors.accent} />
      <Hill ridge="M0 112C40 110 70 98 116 99S170 120 220 123S320 122 360 122" color="hero" />
    </>
  );
}

export function HouseScene(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Sun x={262} y={54} radius={23} />
      <Hill ridge="M0 54C50 34 120 42 180 58S300 70 360 52" color="hillFar" />
      <Hill ridge="M0 92C60 76 130 84 190 92S310 88 360 82" color="hillMiddle" />
      <Path
        d="M150 126C170 104 250 104 238 90C228 78 246 72 260 67H265C254 73 242 78 256 88C282 108 216 110 204 126Z"
        fill={colors.onHero}
        opacity={0.75}
      />
      <Ellipse cx={60} cy={62} rx={12} ry={20} fill={colors.accent} />
      <Stroke path="M60 76V90" color="accent" width={2.5} />
      <Rect x={88} y={60} width={52} height={32} fill={colors.onHero} />
      <Path d="M82 62L114 35L126 45V37H133V51L146 62ZM96 92V71H107V92Z" fill={colors.accent} />
      <Rect x={117} y={69} width={14} height={13} fill={colors.highlight} />
      <Stroke path="M124 69V82M117 75.5H131" color="onHero" width={1} />
      <Hill ridge="M0 114C70 106 130 120 200 120S310 112 360 116" color="hero" />
    </>
  );
}

export function SnowdropScene(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Halo x={246} y={30} radius={15} />
      <Star x={246} y={30} radius={14} />
      <Star x={58} y={24} radius={5} />
      <Star x={104} y={14} radius={3} />
      <Star x={302} y={38} radius={3.5} />
      <Star x={328} y={18} radius={5} />
      <Hill ridge="M0 46C50 34 110 50 170 56S290 66 360 54" color="hillFar" />
      <Hill ridge="M0 92C70 88 120 68 186 65S300 72 360 82" color="hillMiddle" />
      <Stroke
        path="M160 120C156 90 156 54 174 52C184 51 187 60 187 68"
        color="accent"
        width={2.2}
      />
      <Path
        d="M159 120C146 108 138 94 137 78C150 88 157 102 159 120ZM161 120C164 110 170 103 180 100C177 109 170 116 161 120Z"
        fill={colors.accent}
      />
      <G transform="translate(187 70)">
        <Path
          d="M0 0C-11 3 -16 13 -15 23C-6 19 -1 10 0 0ZM0 0C11 3 16 13 15 23C6 19 1 10 0 0Z"
          fill={colors.onHero}
          opacity={0.8}
        />
        <Path d="M0 0C-8 8 -7 20 0 27C7 20 8 8 0 0Z" fill={colors.onHero} />
        <Ellipse rx={3.6} ry={4.2} fill={colors.accent} />
      </G>
      <Hill ridge="M0 122C70 124 110 114 170 115S290 126 360 118" color="hero" />
    </>
  );
}
