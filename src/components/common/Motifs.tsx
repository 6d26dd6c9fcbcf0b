import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { worlds } from '../../config/theme';
import type { Field } from '../../types/content';

interface MotifsProps {
  field: Field;
}

/** Line drawings on a 48-unit square, four for each field. */
const DRAWINGS: Record<Field, string[]> = {
  maths: [
    'M6 40h36V10zM35 40v-7h7M15 40a9 9 0 0 0-2-6',
    'M2 24h44M4 24c6-22 14-22 20 0s14 22 20 0',
    'M6 24a18 18 0 1 0 36 0a18 18 0 1 0-36 0M24 24h18M24 24l11-14',
    'M8 16h22v24H8zM8 16l10-8h22v24l-10 8M30 16l10-8',
  ],
  science: [
    'M3 24a21 8 0 1 0 42 0a21 8 0 1 0-42 0M13.5 5.8a21 8 60 1 0 21 36.4a21 8 60 1 0-21-36.4M34.5 5.8a21 8 120 1 0-21 36.4a21 8 120 1 0 21-36.4',
    'M18 6h12M20 6v13L9 38q-2 4 3 4h24q5 0 3-4L28 19V6M14 31h20',
    'M13 24a11 11 0 1 0 22 0a11 11 0 1 0-22 0M13 23C-6 36 14 36 27 30S52 12 33 17',
    'M15 4c0 20 18 20 18 40M33 4c0 20-18 20-18 40M16 9h16M19 16h10M19 32h10M16 39h16',
  ],
  engineering: [
    'M11 24a13 13 0 1 0 26 0a13 13 0 1 0-26 0M19 24a5 5 0 1 0 10 0a5 5 0 1 0-10 0M24 5v6M24 37v6M5 24h6M37 24h6M11 11l4 4M33 33l4 4M37 11l-4 4M15 33l-4 4',
    'M2 24h8l3-8 5 16 6-16 6 16 5-16 3 8h8',
    'M3 34h42L35 16H13zM13 16l11 18 11-18',
    'M27 4L12 27h11l-3 17 16-24H25z',
  ],
  computing: [
    'M15 14L4 24l11 10M33 14l11 10-11 10M28 9l-8 30',
    'M12 12h24v24H12zM19 19h10v10H19zM19 5v7M29 5v7M19 36v7M29 36v7M5 19h7M5 29h7M36 19h7M36 29h7',
    'M19 5h10v10H19zM5 33h10v10H5zM33 33h10v10H33zM24 15v9M10 33v-9h28v9',
    'M9 11a15 5 0 1 0 30 0a15 5 0 1 0-30 0v26a15 5 0 0 0 30 0V11M9 24a15 5 0 0 0 30 0',
  ],
  other: [
    'M6 6v36h36M12 33l9-11 7 6 12-16M33 12h7v7',
    'M22 9a17 17 0 1 0 17 17H22zM28 4v16h16A16 16 0 0 0 28 4',
    'M18 34c0-6-7-8-7-16a13 13 0 0 1 26 0c0 8-7 10-7 16zM19 39h10M21 44h6',
    'M8 42V28h8v14zM20 42V18h8v24zM32 42V7h8v35z',
  ],
};

const PLACES = [
  { top: '29%', left: -14, transform: [{ rotate: '-12deg' }] },
  { top: '40%', right: -10, transform: [{ rotate: '10deg' }] },
  { top: '54%', left: -8, transform: [{ rotate: '8deg' }] },
  { top: '63%', right: -12, transform: [{ rotate: '-10deg' }] },
] as const;

/** Faint drawings at a world's edges. The centre stays calm. */
export const Motifs = memo(function EdgeDrawings({
  field,
}: MotifsProps): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {DRAWINGS[field].map((drawing, at) => (
        <View key={at} style={[styles.motif, PLACES[at]]}>
          <Svg width={72} height={72} viewBox="0 0 48 48">
            <Path
              d={drawing}
              fill="none"
              stroke={worlds[field].accent}
              strokeWidth={1.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', opacity: 0.16, pointerEvents: 'none' },
  motif: { position: 'absolute' },
});
