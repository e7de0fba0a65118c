import { configureGlobal } from 'fast-check';
import './hermesLimits';

configureGlobal({ seed: 42195 });
