export default {
  name: 'Stoptrace',
  slug: 'stoptrace',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
};
