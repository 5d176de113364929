import common from './common.json';
import startup from './startup.json';
import home from './home.json';
import connect from './connect.json';
import help from './help.json';
import live from './live.json';
import summary from './summary.json';
import history from './history.json';
import plans from './plans.json';
import programme from './programme.json';
import settings from './settings.json';
import logbook from './logbook.json';
import files from './files.json';
import progress from './progress.json';
import recording from './recording.json';

export const en = {
  common,
  startup,
  home,
  connect,
  help,
  live,
  summary,
  history,
  plans,
  programme,
  settings,
  logbook,
  files,
  progress,
  recording,
};
