export { NextRevision } from './components/NextRevision';
export { RevisionBar } from './components/RevisionBar';
export { RevisionTopicsSection } from './components/RevisionTopicsSection';
export { RevisionSessionProvider, useActiveRevision } from './hooks/useRevisionSession';
