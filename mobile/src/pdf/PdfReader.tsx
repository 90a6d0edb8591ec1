import { useRef, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../components/Button';
import { Row } from '../components/Layout';
import { Text } from '../components/Text';
import { space, themedStyles, useColors } from '../theme';
import { MAX_ZOOM, MIN_ZOOM, type FromViewer, type PdfView, type ToViewer } from './messages';
import { Ruler } from './Ruler';
import { ViewerFrame } from './ViewerFrame';

type RuledView = PdfView & { ruler: number | null };

type Props = {
  viewer: string;
  file: string;
  view: RuledView;
  onViewChange: (view: RuledView) => void;
  onFailure: (failure: 'damaged' | 'crashed') => void;
};

const ZOOM_STEP = 0.5;

/** A PDF that is on the device, with its page, zoom and ruler controls. */
export function PdfReader({ viewer, file, view, onViewChange, onFailure }: Props) {
  const styles = useStyles();
  const background = useColors().recessed;
  const frame = useRef<{ send: (message: ToViewer) => void }>(null);
  const [shown, setShown] = useState({ pages: 0, page: view.page, zoom: view.zoom });
  const [height, setHeight] = useState(0);
  const { page, pages, zoom } = shown;
  const send = (message: ToViewer) => frame.current?.send(message);

  function hear(message: FromViewer) {
    if (message.type === 'view') {
      setShown(message);
      if (message.page !== view.page || message.zoom !== view.zoom)
        onViewChange({ page: message.page, zoom: message.zoom, ruler: view.ruler });
    } else if (message.type === 'ready') send({ type: 'open', file, background, page, zoom });
    else onFailure(message.type);
  }

  return (
    <>
      <View style={styles.sheet} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        <ViewerFrame ref={frame} viewer={viewer} onMessage={hear} />
        {view.ruler !== null && height > 0 && (
          <Ruler position={view.ruler} height={height} onMove={(ruler) => onViewChange({ ...view, ruler })} />
        )}
      </View>
      <Row gap="xs" style={styles.tools}>
        <IconButton
          icon="chevron-left"
          label="Previous page"
          disabled={page <= 1}
          onPress={() => send({ type: 'page', page: page - 1 })}
        />
        <Text variant="small" center testID="pdf-page" aria-live="polite" style={styles.page}>
          {pages ? `Page ${page} of ${pages}` : 'Opening'}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next page"
          disabled={page >= pages}
          onPress={() => send({ type: 'page', page: page + 1 })}
        />
        <IconButton
          icon="zoom-out"
          label="Zoom out"
          disabled={zoom <= MIN_ZOOM}
          onPress={() => send({ type: 'zoom', zoom: zoom - ZOOM_STEP })}
        />
        <IconButton
          icon="zoom-in"
          label="Zoom in"
          disabled={zoom >= MAX_ZOOM}
          onPress={() => send({ type: 'zoom', zoom: zoom + ZOOM_STEP })}
        />
        <IconButton
          icon="align-justify"
          filled={view.ruler !== null}
          label={view.ruler === null ? 'Show the ruler' : 'Hide the ruler'}
          onPress={() => onViewChange({ ...view, ruler: view.ruler === null ? 0.5 : null })}
        />
      </Row>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: { flex: 1, overflow: 'hidden', backgroundColor: colors.recessed },
  tools: { paddingHorizontal: space.xs, paddingVertical: 2, borderTopWidth: 1, borderColor: colors.divider },
  page: { flex: 1 },
}));
