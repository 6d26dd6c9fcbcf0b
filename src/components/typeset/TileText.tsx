import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { colors, fonts, STUDY_TEXT_SIZE } from '../../config/theme';
import type { Formula, Tile, TileRun } from '../../types/content';
import { FormulaView, UNITS_PER_EM } from './FormulaView';

interface TileTextProps {
  text: string;
  tile?: Tile;
  color?: string;
}

interface Look {
  fontSize: number;
  mathSize: number;
  color: string;
}

interface RunViewProps extends Look {
  run: TileRun;
}

interface WordViewProps extends Look {
  word: Word;
}

/** Runs that stay on one line, such as a formula and the comma after it. */
interface Word {
  runs: TileRun[];
  spaceAfter: boolean;
}

/** Measures of the body font, in ems. */
const BODY = { space: 0.22, ascent: 1.03, letter: 0.55 };
const FORMULA_HEADROOM = 0.1;
const CODE_SCALE = 0.9;
const LONGEST_WHOLE_CODE = 14;
const NO_BREAK_SPACE = '\u00a0';

function partsOf(run: TileRun): TileRun[] {
  if ('text' in run) {
    return (run.text.match(/ +|[^ ]+/g) ?? []).map(text => ({ text }));
  }
  if ('code' in run && run.code.length > LONGEST_WHOLE_CODE) {
    return (run.code.match(/[^ ]+ *| +/g) ?? []).map(code => ({ code }));
  }
  return [run];
}

function wordsOf(runs: TileRun[]): Word[] {
  const words: Word[] = [];
  for (const part of runs.flatMap(partsOf)) {
    const word: Word | undefined = words[words.length - 1];
    if (word && 'text' in part && part.text.startsWith(' ')) {
      word.spaceAfter = true;
    } else if (
      word &&
      !word.spaceAfter &&
      ('text' in part || 'text' in word.runs[word.runs.length - 1])
    ) {
      word.runs.push(part);
    } else {
      words.push({ runs: [part], spaceAfter: false });
    }
  }
  return words;
}

function formulasOf({ runs }: Word): Formula[] {
  return runs.flatMap(run => ('math' in run ? [run.math] : []));
}

/** The largest size, up to the text's, at which a word's maths fits a line. */
function fittingSize(word: Word, fontSize: number, lineWidth: number): number {
  const units = formulasOf(word).reduce((sum, { width }) => sum + width, 0);
  const letters = word.runs
    .map(run => ('text' in run ? run.text : ''))
    .join('').length;
  const room = Math.max(
    lineWidth - letters * BODY.letter * fontSize,
    lineWidth / 2,
  );
  // One point is spare, so that rounding cannot wrap an exact fit.
  return Math.min(fontSize, ((room - 1) * UNITS_PER_EM) / units);
}

/** Text is scaled here, not by the system, whose curve the maths could not follow. */
function RunView({
  run,
  fontSize,
  mathSize,
  color,
}: RunViewProps): ReactElement {
  if ('math' in run) {
    return <FormulaView formula={run.math} fontSize={mathSize} color={color} />;
  }
  return 'code' in run ? (
    <Text
      allowFontScaling={false}
      style={[styles.code, { color, fontSize: fontSize * CODE_SCALE }]}
    >
      {run.code.replace(/ /g, NO_BREAK_SPACE)}
    </Text>
  ) : (
    <Text allowFontScaling={false} style={[styles.text, { color, fontSize }]}>
      {run.text}
    </Text>
  );
}

/** Yoga measures a row's baseline by its first child, so the tallest comes first. */
function WordView({ word, ...look }: WordViewProps): ReactElement {
  const { fontSize, mathSize } = look;
  const height = Math.max(
    fontSize * BODY.ascent,
    ...formulasOf(word).map(
      ({ ascent }) => (ascent / UNITS_PER_EM + FORMULA_HEADROOM) * mathSize,
    ),
  );
  return (
    <View
      style={[
        styles.line,
        word.spaceAfter && { marginRight: fontSize * BODY.space },
      ]}
    >
      <View style={{ height }} />
      {word.runs.map((run, at) => (
        <RunView key={at} run={run} {...look} />
      ))}
    </View>
  );
}

/** An answer's text, code and maths. The control around it speaks `tile.speech`. */
export function TileText({
  text,
  tile,
  color = colors.text,
}: TileTextProps): ReactElement {
  const fontSize = STUDY_TEXT_SIZE * useWindowDimensions().fontScale;
  const [lineWidth, setLineWidth] = useState(0);
  const runs = tile?.runs ?? [{ text }];
  if (runs.length === 1 && 'text' in runs[0]) {
    return (
      <RunView
        run={runs[0]}
        fontSize={fontSize}
        mathSize={fontSize}
        color={color}
      />
    );
  }
  const words = wordsOf(runs);
  const mathSize =
    lineWidth > 0
      ? Math.min(...words.map(word => fittingSize(word, fontSize, lineWidth)))
      : fontSize;
  return (
    <View
      style={[styles.line, styles.paragraph]}
      onLayout={event => setLineWidth(event.nativeEvent.layout.width)}
    >
      {words.map((word, at) => (
        <WordView
          key={at}
          word={word}
          fontSize={fontSize}
          mathSize={mathSize}
          color={color}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    maxWidth: '100%',
  },
  // Its width sets the size of the maths, so it must not depend on the maths.
  paragraph: { width: '100%', flexShrink: 1 },
  text: { fontFamily: fonts.body, maxWidth: '100%', includeFontPadding: false },
  code: { fontFamily: fonts.code, maxWidth: '100%', includeFontPadding: false },
});
