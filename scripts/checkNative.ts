// Checks what can be checked of the native builds without the platform tools.
import { checkBundles } from './native/checkBundles';
import { checkNativeProjects } from './native/checkNativeProjects';

void checkNativeProjects().then(checkBundles);
