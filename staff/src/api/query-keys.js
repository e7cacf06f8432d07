/** Keys under "staff" hold data that a staff action can change. */
export const queryKeys = {
  config: ["config"],
  file: (url) => ["file", url],

  staff: ["staff"],
  list: (url, params) => ["staff", "list", url, params],
  latestSafetyEvents: ["staff", "latestSafetyEvents"],
  provider: (providerId) => ["staff", "provider", providerId],
  job: (jobId) => ["staff", "job", jobId]
};
