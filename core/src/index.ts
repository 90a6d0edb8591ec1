export { rowNumbers, textForSize } from './pattern/line';
