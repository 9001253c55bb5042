import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import {
  parseCardEntryMessage,
  type CardEntryViewProps,
} from '../../src/services/cardEntry';

const FRAME_STYLE = {flex: 1, border: 0};

export function CardEntryFrame({url, onMessage, style}: CardEntryViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage({source, data}: MessageEvent) {
      const message = parseCardEntryMessage(data);
      if (message && source === frameRef.current?.contentWindow) {
        onMessage(message);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <View style={style}>
      <iframe ref={frameRef} title="Card form" src={url} style={FRAME_STYLE} />
    </View>
  );
}
