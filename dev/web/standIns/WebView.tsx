import {
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
} from 'react';

interface WebViewProps {
  ref: Ref<{ postMessage(data: string): void }>;
  source: { html: string };
  onMessage(event: { nativeEvent: { data: string } }): void;
}

const FRAME = { border: 0, width: '100%', height: '100%' };

/** Goes ahead of the page's CSP, as a phone's bridge is there before the page. */
const BRIDGE =
  '<script>window.ReactNativeWebView={postMessage:data=>parent.postMessage(data,"*")}</script>';

/** An iframe with the same HTML and the same messages. */
export function WebView({
  ref,
  source,
  onMessage,
}: WebViewProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const html = useMemo(
    () => source.html.replace('<head>', `<head>${BRIDGE}`),
    [source],
  );

  useImperativeHandle(ref, () => ({
    postMessage: data => frame.current?.contentWindow?.postMessage(data, '*'),
  }));

  useLayoutEffect(() => {
    function receive({ source: sender, data }: MessageEvent): void {
      if (sender === frame.current?.contentWindow) {
        onMessage({ nativeEvent: { data } });
      }
    }
    addEventListener('message', receive);
    return () => removeEventListener('message', receive);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      title="Study text"
      tabIndex={-1}
      srcDoc={html}
      style={FRAME}
    />
  );
}
