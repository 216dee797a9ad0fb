export { NextRevision } from './components/NextRevision';
export { RevisionBanner } from './components/RevisionBanner';
export { RevisionTopicsSection } from './components/RevisionTopicsSection';
export { RevisionSessionProvider } from './hooks/useRevisionSession';
