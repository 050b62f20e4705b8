module.exports = {
  name: '글쓰기 공방',
  slug: 'writing-training-preview',
  scheme: 'writing-training',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};
