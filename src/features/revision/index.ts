export { NextRevision } from './NextRevision';
export { RevisionBanner } from './RevisionBanner';
export { RevisionTopicsSection } from './RevisionTopicsSection';
