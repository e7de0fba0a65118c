import { scenarioServices } from '@/shell/standIns/standInServices';
import { testServices } from './services';

/** The services of one of the web's scenarios, over memory and a stopped clock. */
export const testScenario = (name, options) => scenarioServices(name, testServices(options));
