import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import page from '../../../assets/typeset/page.json';
import { useWorld } from '../../hooks/useActiveCourse';
import type { Figures } from '../../types/content';
import { layout } from '../common/layout';
import type {
  Block,
  BlockLayout,
  PageMessage,
  TypesetRequest,
} from './messages';
import { RawBlocks } from './RawBlocks';

interface TypesetProps {
  /** Names the text. Under one id, blocks may be added without hiding the view. */
  id: string;
  blocks: Block[];
  figures?: Figures;
  onShown?(blocks: BlockLayout[]): void;
}

const MOST_RESTARTS = 2;
const NOTHING = { id: '', height: 0, blocks: [] as BlockLayout[] };

/** Markdown and TeX in a WebView that starts once and gets new text by message. */
export function Typeset({
  id,
  blocks,
  figures,
  onShown,
}: TypesetProps): ReactElement {
  const { accent } = useWorld();
  const { fontScale } = useWindowDimensions();
  const view = useRef<WebView>(null);
  const [deaths, setDeaths] = useState(0);
  const [starts, setStarts] = useState(0);
  const [laidOut, setLaidOut] = useState(NOTHING);
  const request = JSON.stringify({
    id,
    blocks,
    figures,
    fontScale,
    accent,
  } satisfies TypesetRequest);
  const empty = blocks.length === 0;

  useEffect(() => {
    if (empty) {
      setLaidOut(NOTHING);
    } else if (starts > 0) {
      view.current?.postMessage(request);
    }
  }, [empty, request, starts]);

  function receive({ nativeEvent }: WebViewMessageEvent): void {
    const message: PageMessage = JSON.parse(nativeEvent.data);
    if (message.type === 'ready') {
      setStarts(count => count + 1);
    } else if (message.id === id) {
      setLaidOut(message);
      onShown?.(message.blocks);
    }
  }

  if (deaths > MOST_RESTARTS) {
    return <RawBlocks key={id} blocks={blocks} onShown={onShown} />;
  }
  const shown = laidOut.id === id;
  return (
    <View
      style={[{ height: Math.max(1, laidOut.height) }, !shown && layout.hidden]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <WebView
          key={deaths}
          ref={view}
          source={page}
          style={styles.page}
          originWhitelist={['*']}
          onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
          onMessage={receive}
          onRenderProcessGone={() => setDeaths(deaths + 1)}
          onContentProcessDidTerminate={() => setDeaths(deaths + 1)}
          fraudulentWebsiteWarningEnabled={false}
          dataDetectorTypes={['none']}
          scrollEnabled={false}
          overScrollMode="never"
          textZoom={100}
        />
      </View>
      {shown &&
        laidOut.blocks.map(({ top, height, speech }, at) => (
          <View
            key={at}
            accessible
            role="group"
            aria-label={speech}
            style={[styles.voice, { top, height }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: 'transparent' },
  voice: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
