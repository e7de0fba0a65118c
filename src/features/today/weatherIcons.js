/** The icon of each penalty and caution. */
export const WEATHER_ICONS = {
  heat: 'heat',
  wind: 'wind',
  rain: 'rain',
  sun: 'sun',
  thunder: 'thunder',
  frost: 'frost',
  dark: 'moon',
};
