export { DrawingHistoryButtons } from './components/DrawingHistoryButtons';
export { InkView } from './components/InkView';
export { ViewportControls } from './components/toolbar/ViewportControls';
export { DrawingView } from './DrawingView';
export { DrawingToolProvider } from './hooks/toolStore';
export { useInitialPanTool } from './hooks/useInitialPanTool';
export { useViewport, type Viewport } from './hooks/useViewport';
