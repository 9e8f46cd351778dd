const REQUIRED = {
  EXPO_PUBLIC_API_URL: 'the server',
  EXPO_PUBLIC_PRIVACY_URL: 'the privacy policy',
  EXPO_PUBLIC_TERMS_URL: 'the terms of use',
};

const isHttps = (address) => /^https:\/\//i.test(address) && URL.canParse(address);

/** Without these a phone's release could not sync, or the stores would refuse it. */
exports.checkReleaseSettings = (env) => {
  const problems = Object.entries(REQUIRED)
    .filter(([name]) => !isHttps(env[name]))
    .map(([name, meaning]) => `A release build needs ${name}: the https:// address of ${meaning}.`);
  if (problems.length > 0) throw new Error(problems.join('\n'));
};
