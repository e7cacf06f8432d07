// These ports differ from those of `npm run dev`, so that both can run at once.
module.exports = {
  API_URL: "http://127.0.0.1:18000",
  CONSOLE_URL: "http://127.0.0.1:15173/console/",
  PREVIEW_URL: "http://localhost:18082"
};
