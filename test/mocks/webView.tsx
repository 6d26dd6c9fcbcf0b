import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

export const webViews = { mounts: 0, answering: true };

/** Speaks the page's protocol, a tick later, and reads each block out as written. */
export function WebView({ ref, ...props }) {
  const [request, setRequest] = useState(null);
  const listener = useRef(null);
  listener.current = message =>
    props.onMessage({ nativeEvent: { data: JSON.stringify(message) } });

  useImperativeHandle(ref, () => ({
    postMessage: json => setRequest(JSON.parse(json)),
  }));

  useEffect(() => {
    webViews.mounts++;
    listener.current({ type: 'ready' });
  }, []);

  useEffect(() => {
    if (request && webViews.answering) {
      listener.current({
        type: 'laidOut',
        id: request.id,
        height: request.blocks.length * 50,
        blocks: request.blocks.map(({ title, text }, at) => ({
          top: at * 50,
          height: 50,
          speech: [title, text].filter(Boolean).join('. '),
        })),
      });
    }
  }, [request]);

  return <View testID="web-view" {...props} source={undefined} />;
}
