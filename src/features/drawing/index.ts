export { DrawingHistoryButtons } from './components/DrawingHistoryButtons';
export { DrawingPad } from './DrawingPad';
