const refuse = () => Promise.reject(new Error('The VM opens no other app.'));

export { refuse as openSettings, refuse as openURL };
