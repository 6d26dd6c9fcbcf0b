import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { layout } from '../common/layout';
import type { Block, BlockLayout } from './messages';

interface RawBlocksProps {
  blocks: Block[];
  onShown?(blocks: BlockLayout[]): void;
}

const FIGURE = /!\[(.*)\]\(figure:\w+\)/g;

/** The text as written, for when no WebView will stay alive. */
export function RawBlocks({ blocks, onShown }: RawBlocksProps): ReactElement {
  return (
    <View style={layout.stack} onLayout={() => onShown?.([])}>
      {blocks.map(({ title, text }, at) => (
        <View key={at}>
          {title !== undefined && <AppText variant="strong">{title}</AppText>}
          <AppText>{text.replace(FIGURE, '$1')}</AppText>
        </View>
      ))}
    </View>
  );
}
