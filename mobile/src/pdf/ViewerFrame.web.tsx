import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { FrameProps, FromViewer } from './messages';

/** The sandboxed page has an origin of its own, so it is handed its markup and the PDF's bytes. */
export function ViewerFrame({ viewer, onMessage, ref }: FrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const [markup, setMarkup] = useState<string>();
  const hear = useEffectEvent(onMessage);

  useImperativeHandle(ref, () => ({
    async send(message) {
      const file = message.type === 'open' && (await (await fetch(String(message.file))).arrayBuffer());
      frame.current?.contentWindow?.postMessage(file ? { ...message, file } : message, '*');
    },
  }));

  useEffect(() => {
    fetch(viewer)
      .then((response) => response.text())
      .then(setMarkup, () => hear({ type: 'crashed' }));
    const listen = ({ source, data }: MessageEvent<FromViewer>) =>
      source === frame.current?.contentWindow && hear(data);
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [viewer]);

  if (!markup) return null;
  return (
    <iframe
      ref={frame}
      title="Pattern PDF"
      data-testid="pdf-viewer"
      sandbox="allow-scripts"
      srcDoc={markup}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
