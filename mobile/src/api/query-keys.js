/** Keys under "live" hold data that events change. They are refetched after a missed event. */
export const queryKeys = {
  config: ["config"],
  me: ["me"],
  addressSearch: (params) => ["addresses", "search", params],
  nearestAddress: (params) => ["addresses", "nearest", params],
  recentAddresses: ["addresses", "recent"],
  savedAddresses: ["addresses", "saved"],
  blockedUsers: ["blockedUsers"],
  providerCredentials: (offerId) => ["providerCredentials", offerId],
  quote: (input) => ["quote", input],

  live: ["live"],
  requestLists: ["live", "requests"],
  openRequests: ["live", "requests", "open"],
  request: (requestId) => ["live", "request", requestId],
  offers: (requestId) => ["live", "offers", requestId],
  jobLists: ["live", "jobs"],
  openJobs: ["live", "jobs", "open"],
  jobHistory: (role) => ["live", "jobs", "history", role],
  earnings: ["live", "jobs", "earnings"],
  jobs: ["live", "job"],
  job: (jobId) => ["live", "job", jobId],
  provider: ["live", "provider"],
  nearbyRequests: ["live", "nearbyRequests"],
  threads: ["live", "thread"],
  thread: (threadId) => ["live", "thread", threadId],
  messageLists: ["live", "messages"],
  messages: (threadId) => ["live", "messages", threadId],
  unreadCounts: ["live", "unreadCounts"],

  trackPoint: (jobId) => ["trackPoint", jobId],

  cameraPermission: ["device", "cameraPermission"],
  locationPermission: ["device", "locationPermission"],
  notificationPermission: ["device", "notificationPermission"],
  currentPosition: ["device", "currentPosition"]
};
