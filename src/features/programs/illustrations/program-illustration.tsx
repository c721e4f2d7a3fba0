import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { ProgramId } from '@/domain/program';
import { useColors } from '@/shared/theme/theme';

import { HouseScene, LighthouseScene, RainCloudScene, SnowdropScene } from './landscape-scenes';
import { BookScene, CandleScene, LetterScene, PawPrintScene } from './object-scenes';
import { SCENE_HEIGHT, SCENE_WIDTH } from './scene-parts';

/** Each scene ends in ground of the `hero` color, so that it continues into a hero card. */
const SCENES: Record<ProgramId, ComponentType> = {
  'first-days': CandleScene,
  'their-story': BookScene,
  'left-unsaid': LetterScene,
  'complicated-relationship': RainCloudScene,
  'hard-date': LighthouseScene,
  'living-differently': HouseScene,
  'barely-begun': SnowdropScene,
  'animal-companion': PawPrintScene,
};

/** The sky ends behind the hills, so none of it shows at the bottom edge. */
const SKY_HEIGHT = 120;

/** Fills its parent's width. */
export function ProgramIllustration({ programId }: { programId: ProgramId }): ReactNode {
  const colors = useColors();
  const Scene = SCENES[programId];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect width={SCENE_WIDTH} height={SKY_HEIGHT} fill={colors.sky} />
        <Scene />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { aspectRatio: SCENE_WIDTH / SCENE_HEIGHT } });
