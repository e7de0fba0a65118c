const E_BIKES =
  /(?:^|[^a-z])(?:e[-_ ]?(?:bik|mtb|mountain|ride|cycl|fiets)|vae\b)|pedelec|[eé]l[eé][ck]tri[cqs]/i;

/** Takes a file's word for its sport, in any of the app's languages. */
export const isEBikeName = (words) => E_BIKES.test(words);
