const isKnown = Number.isFinite;
/** Anything less reads as 0.0 m/s. */
const LEAST_WIND_MS = 0.05;

/** Where an hour's wind came from; null in still air, and where it is not known. */
export const getWindFromDeg = (hour) =>
  hour?.windMs >= LEAST_WIND_MS && isKnown(hour.windFromDeg) ? hour.windFromDeg : null;

function wordWind(hour, form, format, t) {
  if (!isKnown(hour.windMs)) return null;
  if (hour.windMs < LEAST_WIND_MS) return t('summary:weather.noWind');
  const [value, fromDeg] = [format.wind(hour.windMs)[form], getWindFromDeg(hour)];
  const from = fromDeg === null ? '' : format.compass(fromDeg)[form];
  if (form === 'spoken') return t('summary:weather.spokenWind', { value, from }).trim();
  return from ? t('summary:weather.windFrom', { value, point: from }) : value;
}

function wordRain(precipMm, form, format, t) {
  if (!isKnown(precipMm)) return null;
  if (precipMm === 0) return t('summary:weather.noRain');
  const rain = format.rain(precipMm);
  const isTrace = rain.value === format.rain(0).value;
  return isTrace ? t('summary:weather.traceOfRain') : t('summary:weather.rain', { value: rain[form] });
}

/**
 * An hour in words. What the service did not give is left out.
 * @param {'text' | 'spoken'} form As shown, or as heard
 */
export function describeWeather(hour, form, format, t) {
  const { tempC, feelsC, precipMm, uvIndex, windMs, gustMs } = hour;
  return {
    temperature: format.temperature(tempC)[form],
    feels: isKnown(feelsC) && t('summary:weather.feelsLike', { value: format.temperature(feelsC)[form] }),
    sky: [
      wordRain(precipMm, form, format, t),
      isKnown(uvIndex) && t('summary:weather.uv', { value: format.number(uvIndex) }),
    ].filter(Boolean),
    wind: wordWind(hour, form, format, t),
    windDetails: [
      windMs >= LEAST_WIND_MS && format.windSpeed(windMs)[form],
      gustMs >= windMs + LEAST_WIND_MS && t('summary:weather.gusts', { value: format.wind(gustMs)[form] }),
    ].filter(Boolean),
  };
}
