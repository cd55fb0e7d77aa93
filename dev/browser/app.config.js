module.exports = {
  name: 'Headland',
  slug: 'headland',
  platforms: ['web'],
  web: { bundler: 'metro', favicon: '../../assets/splash-icon.png' },
};
