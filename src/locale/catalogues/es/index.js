import charts from './charts.json';
import common from './common.json';
import data from './data.json';
import files from './files.json';
import list from './list.json';
import logbook from './logbook.json';
import onboarding from './onboarding.json';
import plans from './plans.json';
import records from './records.json';
import story from './story.json';
import summary from './summary.json';
import today from './today.json';
import units from './units.json';

export default {
  charts,
  common,
  data,
  files,
  list,
  logbook,
  onboarding,
  plans,
  records,
  story,
  summary,
  today,
  units,
};
