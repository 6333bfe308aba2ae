// Only the browser build is served from a sub-path. A native build would put its assets there too.
module.exports = ({ config }) => ({
  ...config,
  experiments: { ...config.experiments, baseUrl: process.env.JOBCARD_WEB_BASE },
});
