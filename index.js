import { registerRootComponent } from 'expo';
import { Launch } from '@/shell/Launch';

registerRootComponent(Launch);
