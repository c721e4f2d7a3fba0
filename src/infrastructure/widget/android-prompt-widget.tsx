// The library calls these components as plain functions, so the React Compiler must skip them.
'use no memo';

import type { JSX } from 'react';
import {
  FlexWidget,
  type HexColor,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { SPRIG_HEIGHT, SPRIG_WIDTH } from '@/shared/illustrations/sprig-paths';
import { createWatermarkSvg } from '@/shared/illustrations/sprig-svg';
import { type ColorName, COLORS, type ColorScheme } from '@/shared/theme/colors';
import { RADIUS, SPACING } from '@/shared/theme/metrics';

const FALLBACK_TEXT = 'Open Rosemary for today’s prompt.';
const TODAY_URL = 'rosemary:///';

/** Below this height, the prompt takes the label's space. */
const MIN_LABELED_HEIGHT_DP = 140;
const FULL_SIZE = { width: 'match_parent', height: 'match_parent' } as const;

interface PromptWidgetProps {
  text: string;
  height: number;
  colorScheme: ColorScheme;
}

function PromptWidget({ text, height, colorScheme }: PromptWidgetProps): JSX.Element {
  const getColor = (name: ColorName): HexColor => COLORS[colorScheme][name] as HexColor;
  const hasLabel = height >= MIN_LABELED_HEIGHT_DP;
  const sprigHeight = Math.min(height, SPRIG_HEIGHT);
  return (
    <OverlapWidget
      accessibilityLabel={text}
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_URL }}
      style={{
        ...FULL_SIZE,
        overflow: 'hidden',
        borderRadius: RADIUS.hero,
        backgroundColor: getColor('hero'),
      }}
    >
      <FlexWidget style={{ ...FULL_SIZE, alignItems: 'flex-end', justifyContent: 'flex-end' }}>
        <SvgWidget
          svg={createWatermarkSvg(getColor('onHero'))}
          style={{
            width: Math.round((sprigHeight * SPRIG_WIDTH) / SPRIG_HEIGHT),
            height: sprigHeight,
          }}
        />
      </FlexWidget>
      <FlexWidget style={{ ...FULL_SIZE, alignItems: 'flex-end', paddingRight: SPACING.xl }}>
        <FlexWidget style={{ width: 48, height: 4, backgroundColor: getColor('highlight') }} />
      </FlexWidget>
      <FlexWidget style={{ ...FULL_SIZE, padding: hasLabel ? SPACING.lg : SPACING.md }}>
        {hasLabel && (
          <TextWidget
            text="ROSEMARY"
            allowFontScaling={false}
            style={{
              marginBottom: SPACING.sm,
              fontFamily: 'DMMono_400Regular',
              fontSize: 12,
              letterSpacing: 1.3,
              color: getColor('onHeroMuted'),
            }}
          />
        )}
        <TextWidget
          text={text}
          style={{
            ...FULL_SIZE,
            fontFamily: 'Newsreader_400Regular',
            fontSize: 24,
            lineSpacingExtra: hasLabel ? 4 : 1,
            adjustsFontSizeToFit: true,
            color: getColor('onHero'),
          }}
        />
      </FlexWidget>
    </OverlapWidget>
  );
}

/** `promptText` is `null` before the first launch and after the last stored date. */
export function renderPromptWidget(
  promptText: string | null,
  { height }: WidgetInfo,
): WidgetRepresentation {
  const text = promptText ?? FALLBACK_TEXT;
  return {
    light: <PromptWidget text={text} height={height} colorScheme="light" />,
    dark: <PromptWidget text={text} height={height} colorScheme="dark" />,
  };
}
