export { DrawingHistoryButtons } from './components/DrawingHistoryButtons';
export { DrawingView } from './DrawingView';
export { DrawingToolProvider } from './hooks/toolStore';
