import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import type { Question } from '../../types/content';
import { layout } from '../common/layout';
import { TileText } from '../typeset/TileText';

interface TileFaceProps {
  question: Question;
  text: string;
}

export function speechOf(question: Question, text: string): string {
  return question.tiles?.[text]?.speech ?? text;
}

export function TileFace({ question, text }: TileFaceProps): ReactElement {
  return (
    <View aria-hidden style={layout.fill}>
      <TileText text={text} tile={question.tiles?.[text]} />
    </View>
  );
}

export const tileStyles = StyleSheet.create({
  tile: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
});
