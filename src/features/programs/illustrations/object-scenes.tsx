import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { SprigShape } from '@/shared/illustrations/sprig';
import { useColors } from '@/shared/theme/theme';

import { Halo, Hill, Stroke, Sun } from './scene-parts';

export function CandleScene(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Halo x={180} y={44} radius={30} />
      <Halo x={180} y={44} radius={12} />
      <Hill ridge="M0 72C50 56 110 74 180 76S310 54 360 68" color="hillFar" />
      <Hill ridge="M0 102C70 84 130 98 190 97S310 86 360 96" color="hillMiddle" />
      <SprigShape transform="translate(168 121) rotate(-72) scale(0.42) translate(-38 -196)" />
      <SprigShape transform="translate(192 121) scale(-1 1) rotate(-72) scale(0.42) translate(-38 -196)" />
      <Path d="M165 66Q165 60 171 62Q180 66 189 62Q195 60 195 66V124H165Z" fill={colors.onHero} />
      <Path d="M188 62.5Q195 59.5 195 66V124H188Z" fill={colors.highlight} opacity={0.2} />
      <Path
        d="M180 22C184 33 190 39 190 47A10 10 0 0 1 170 47C170 39 177 34 180 22Z"
        fill={colors.highlight}
      />
      <Path
        d="M180 40C182 45 184 47 184 51A4 4 0 0 1 176 51C176 47 179 45 180 40Z"
        fill={colors.onHero}
      />
      <Stroke path="M180 54V64" color="hero" />
      <Hill ridge="M0 122C80 124 120 114 180 114S290 124 360 119" color="hero" />
    </>
  );
}

export function BookScene(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Sun x={180} y={52} radius={26} />
      <Hill ridge="M0 64C50 46 100 52 160 68S290 44 360 70" color="hillFar" />
      <Hill ridge="M0 96C60 78 120 96 190 96S310 80 360 92" color="hillMiddle" />
      <Hill ridge="M0 120C70 110 120 112 180 112S290 122 360 114" color="hero" />
      <Path d="M117 66H243L250 115Q210 111 186 120H174Q150 111 110 115Z" fill={colors.highlight} />
      <Path
        d="M180 68Q156 52 123 59L116 109Q154 102 180 116Q206 102 244 109L237 59Q204 52 180 68Z"
        fill={colors.onHero}
      />
      <Stroke
        path="M180 69V114M132 70Q153 67 170 76M131 80Q153 77 170 86M130 90Q144 88 156 91"
        color="hillMiddle"
        width={1.3}
      />
      <SprigShape
        color="hero"
        transform="translate(198 102) rotate(22) scale(0.22) translate(-38 -196)"
      />
      <Stroke
        path="M66 30q6 -5 10 1q4 -6 10 -1M92 19q4 -4 7 1q3 -5 7 -1"
        color="accent"
        width={1.3}
      />
    </>
  );
}

export function LetterScene(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Sun x={280} y={62} radius={22} />
      <Hill ridge="M0 56C60 30 130 46 190 68S300 88 360 62" color="hillFar" />
      <Hill ridge="M0 98C60 80 130 94 190 100S310 86 360 92" color="hillMiddle" />
      <G transform="translate(130 88) rotate(-7)">
        <Path d="M-44 -22L0 -56L44 -22V30H-44Z" fill={colors.highlight} />
        <Path d="M-44 -22L0 -56L44 -22V30H-44Z" fill={colors.hero} opacity={0.25} />
        <Rect x={-33} y={-58} width={66} height={76} rx={3} fill={colors.onHero} />
        <Stroke path="M-23 -45H-6M-23 -34H23M-23 -24H23M-23 -14H9" color="hillMiddle" />
        <Path d="M-44 -22L0 8L44 -22V36H-44Z" fill={colors.highlight} />
        <Stroke path="M-42 32L-9 3M42 32L9 3" color="onHero" width={1} />
        <Circle cy={8} r={6} fill={colors.hero} />
      </G>
      <Stroke
        path="M184 42q8 -8 14 0q5 -10 14 -5M216 25q6 -6 10 0q4 -7 10 -4M246 15q4 -4 7 0q3 -5 7 -3"
        color="accent"
      />
      <Hill ridge="M0 118C70 108 130 114 200 120S310 120 360 114" color="hero" />
    </>
  );
}

const PAW_PRINT_TRANSFORMS = [
  'translate(62 100) rotate(74) scale(1.05)',
  'translate(102 83) rotate(72) scale(0.92)',
  'translate(140 97) rotate(76) scale(0.82)',
  'translate(170 79) rotate(72) scale(0.7)',
  'translate(201 88) rotate(72) scale(0.6)',
  'translate(222 74) rotate(68) scale(0.5)',
  'translate(244 78) rotate(64) scale(0.42)',
  'translate(257 68) rotate(58) scale(0.33)',
];

export function PawPrintScene(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Sun x={270} y={46} radius={24} />
      <Hill ridge="M0 48C50 28 110 36 170 52S300 66 360 46" color="hillFar" />
      <Hill ridge="M0 78C70 56 130 66 200 62S310 56 360 72" color="hillMiddle" />
      {PAW_PRINT_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform} fill={colors.onHero}>
          <Path d="M0 -2C4 -2 5 2 7 4C10 8 6 11 3 10Q0 9 -3 10C-6 11 -10 8 -7 4C-5 2 -4 -2 0 -2Z" />
          <Ellipse cx={-9.5} cy={-2.5} rx={2.6} ry={3.5} />
          <Ellipse cx={-3.6} cy={-8} rx={2.8} ry={4} />
          <Ellipse cx={3.6} cy={-8} rx={2.8} ry={4} />
          <Ellipse cx={9.5} cy={-2.5} rx={2.6} ry={3.5} />
        </G>
      ))}
      <Circle cx={304} cy={106} r={10} fill={colors.highlight} />
      <Stroke path="M297 100Q305 104 300 114M309 98Q305 106 313 109" color="onHero" width={1.2} />
      <Hill ridge="M0 120C70 126 150 122 220 117S320 112 360 116" color="hero" />
    </>
  );
}
