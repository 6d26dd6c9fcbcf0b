import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { fonts, STUDY_TEXT_SIZE } from '../../config/theme';
import type { Formula } from '../../types/content';
import { FormulaView } from './FormulaView';
import { TileText } from './TileText';

jest.mock('../../catalogue/glyphs', () => ({ glyphPath: () => 'M0 0H9V9Z' }));

const fontSize = STUDY_TEXT_SIZE * Dimensions.get('window').fontScale;
const tenEms: Formula = {
  width: 10000,
  ascent: 700,
  descent: 200,
  glyphs: [['x', 0, 0]],
};

function formulaWidthIn(width: number): number {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width } } });
  return screen.UNSAFE_getByType(FormulaView).findByType(View).props.style
    .width;
}

test('text without a tile is shown whole, at the size that the user chose', () => {
  render(<TileText text="It bursts" />);
  expect(screen.getByText('It bursts')).toHaveStyle({
    fontFamily: fonts.body,
    fontSize,
  });
});

test('code keeps its spaces', () => {
  render(<TileText text="" tile={{ runs: [{ code: 'a  b' }], speech: '' }} />);
  const code = screen.getByText(/^a\s{2}b$/, { normalizer: text => text });
  expect(code).toHaveStyle({ fontFamily: fonts.code });
});

test('a formula shrinks to fit a narrow tile and grows back in a wide one', () => {
  render(<TileText text="" tile={{ runs: [{ math: tenEms }], speech: '' }} />);
  expect(formulaWidthIn(120)).toBeLessThanOrEqual(120);
  expect(formulaWidthIn(900)).toBeCloseTo(10 * fontSize);
});
