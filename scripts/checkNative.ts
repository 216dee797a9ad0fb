// Checks what can be checked of the native builds without the platform tools.
import { checkBundles } from './native/checkBundles';
import { checkPermissions } from './native/checkPermissions';

void checkPermissions().then(checkBundles);
