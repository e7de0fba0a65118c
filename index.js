import { registerRootComponent } from 'expo';
// Modules load when first used, and a start in the background uses no screen.
import '@/shell/background/backgroundTask';
import { Launch } from '@/shell/Launch';

registerRootComponent(Launch);
