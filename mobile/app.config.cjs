// The server holds the web build under a path. Phones and `expo start` have none.
module.exports = ({ config }) => ({ ...config, experiments: { baseUrl: process.env.WEB_BASE_URL ?? '' } });
