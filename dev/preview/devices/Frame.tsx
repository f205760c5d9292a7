import {useEffect, useRef} from 'react';
import type {WebViewProps} from '../../../src/shared/services/devices';

const FILL = {flex: 1, border: 0};

const Frame = ({url, title, onLoaded, onMessage}: WebViewProps) => {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    const relay = ({source, data}: MessageEvent) => {
      if (source === frame.current?.contentWindow) {
        onMessage(String(data));
      }
    };
    window.addEventListener('message', relay);
    return () => window.removeEventListener('message', relay);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      src={url}
      title={title}
      onLoad={onLoaded}
      style={FILL}
    />
  );
};

export default Frame;
