import { clamp } from '@yarn-shop/core/project/limits';
import { MAX_ZOOM, MIN_ZOOM, type FromViewer, type ToViewer } from '../src/pdf/messages';
import { openDocument } from './document';
import { layOutPages } from './pages';
import { watchPinch, type Point } from './pinch';

declare const ReactNativeWebView: { postMessage: (text: string) => void } | undefined;

const scroller = document.querySelector('main') as HTMLElement;
const column = scroller.firstElementChild as HTMLElement;

function tell(message: FromViewer) {
  if (typeof ReactNativeWebView === 'undefined') parent.postMessage(message, '*');
  else ReactNativeWebView.postMessage(JSON.stringify(message));
}

const damaged = () => tell({ type: 'damaged' });

async function open(start: Extract<ToViewer, { type: 'open' }>) {
  document.body.style.background = start.background;
  const { sheets, drawNear } = await layOutPages(await openDocument(start.file), scroller, column, damaged);
  let zoom = 1;
  let page = 1;
  // Where the page's own code last scrolled to. The last pages cannot reach the top, so a scroll to there keeps `page`.
  let placedAt = 0;

  const report = () => tell({ type: 'view', page, pages: sheets.length, zoom: Math.round(zoom * 100) / 100 });

  function zoomTo(wanted: number, { x, y }: Point) {
    const factor = clamp(wanted, MIN_ZOOM, MAX_ZOOM) / zoom;
    const { scrollLeft, scrollTop } = scroller;
    zoom *= factor;
    column.style.width = `${zoom * 100}%`;
    scroller.scrollTo((scrollLeft + x) * factor - x, (scrollTop + y) * factor - y);
    placedAt = scroller.scrollTop;
  }

  function turnTo(wanted: number) {
    page = clamp(wanted, 1, sheets.length);
    scroller.scrollTop = sheets[page - 1]?.offsetTop ?? 0;
    placedAt = scroller.scrollTop;
  }

  function settle() {
    drawNear();
    report();
  }

  scroller.addEventListener('scroll', () => {
    if (scroller.scrollTop === placedAt) return;
    const readingLine = scroller.scrollTop + scroller.clientHeight / 3;
    const reached = Math.max(1, sheets.filter((sheet) => sheet.offsetTop <= readingLine).length);
    if (reached === page) return;
    page = reached;
    report();
  });
  watchPinch(scroller, (factor, centre) => zoomTo(zoom * factor, centre), settle);
  addEventListener('resize', () => {
    turnTo(page);
    drawNear();
  });
  addEventListener('message', ({ data }: MessageEvent<ToViewer>) => {
    if (data.type === 'zoom')
      zoomTo(data.zoom, { x: scroller.clientWidth / 2, y: scroller.clientHeight / 3 });
    if (data.type === 'page') turnTo(data.page);
    settle();
  });

  zoomTo(start.zoom, { x: 0, y: 0 });
  turnTo(start.page);
  report();
}

addEventListener('message', ({ data }: MessageEvent<ToViewer>) => {
  if (data.type === 'open') open(data).catch(damaged);
});
tell({ type: 'ready' });
