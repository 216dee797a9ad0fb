export { DrawingHistoryButtons } from './DrawingHistoryButtons';
export { DrawingPad } from './DrawingPad';
