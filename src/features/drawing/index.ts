export { DrawingHistoryButtons } from './components/DrawingHistoryButtons';
export { DrawingView } from './DrawingView';
