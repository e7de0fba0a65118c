import { getLocales } from 'expo-localization';
import de from './catalogues/de/launch.json';
import en from './catalogues/en/launch.json';
import es from './catalogues/es/launch.json';
import fr from './catalogues/fr/launch.json';
import nl from './catalogues/nl/launch.json';

const WORDS = { en, es, nl, de, fr };

function getDeviceLanguage() {
  try {
    return getLocales().find(({ languageCode }) => languageCode in WORDS)?.languageCode;
  } catch {
    return undefined;
  }
}

/** The words for a failed start. They ship in the first script, because loading a catalogue may be what failed. */
export function launchWords() {
  const language = getDeviceLanguage() ?? 'en';
  return { language, words: WORDS[language] };
}
