import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { glyphPath } from '../../catalogue/glyphs';
import type { Formula } from '../../types/content';

interface FormulaViewProps {
  formula: Formula;
  /** The size of the text that the formula stands in. */
  fontSize: number;
  color: string;
}

export const UNITS_PER_EM = 1000;

/** Room around the drawing for ink that overhangs its box, as an italic f does. */
const BLEED = 200;

/**
 * The box ends at the baseline and the drawing hangs out below it, because
 * Yoga and browsers both take an empty box's bottom edge as its baseline.
 */
export function FormulaView({
  formula,
  fontSize,
  color,
}: FormulaViewProps): ReactElement {
  const { width, ascent, descent, glyphs, rules } = formula;
  const unit = fontSize / UNITS_PER_EM;
  // Svg cuts its size to whole points, which would rescale the drawing.
  const across = Math.ceil((width + 2 * BLEED) * unit);
  const down = Math.ceil((ascent + descent + 2 * BLEED) * unit);
  const viewBox = [-BLEED, -ascent - BLEED, across / unit, down / unit];
  return (
    <View
      style={{
        width: width * unit,
        height: ascent * unit,
        marginBottom: (descent + BLEED / 2) * unit,
      }}
    >
      <View
        style={[styles.drawing, { left: -BLEED * unit, top: -BLEED * unit }]}
      >
        <Svg width={across} height={down} viewBox={viewBox.join(' ')}>
          <G fill={color}>
            {glyphs.map(([id, x, y, size = UNITS_PER_EM], at) => {
              const scale = size / UNITS_PER_EM;
              return (
                <Path
                  key={at}
                  d={glyphPath(id)}
                  transform={`matrix(${scale} 0 0 ${-scale} ${x} ${y})`}
                />
              );
            })}
            {rules?.map(([x, y, length, thickness], at) => (
              <Rect key={at} x={x} y={y} width={length} height={thickness} />
            ))}
          </G>
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
