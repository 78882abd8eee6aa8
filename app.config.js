module.exports = {
  name: 'Parafa',
  slug: 'parafa',
  scheme: 'app.parafa.mobile',
  platforms: ['ios', 'android'],
};
