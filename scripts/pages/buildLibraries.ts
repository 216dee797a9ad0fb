import { bundleLibrary } from './libraryBundling';
import { writeGeneratedModule } from './pageBundling';

writeGeneratedModule('chartLibrary', { CHART_LIBRARY_SCRIPT: bundleLibrary('chart') });
writeGeneratedModule('mathLibrary', { MATH_LIBRARY_SCRIPT: bundleLibrary('math') });
