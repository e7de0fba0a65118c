import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 42195 });
