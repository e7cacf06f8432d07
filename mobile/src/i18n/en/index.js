import common from "./common.json";
import errors from "./errors.json";
import home from "./home.json";
import job from "./job.json";
import newRequest from "./new-request.json";
import offers from "./offers.json";
import profile from "./profile.json";
import providerHome from "./provider-home.json";
import providerJob from "./provider-job.json";
import rate from "./rate.json";
import requestDetail from "./request-detail.json";
import signIn from "./sign-in.json";

export const en = {
  common,
  errors,
  home,
  job,
  newRequest,
  offers,
  profile,
  providerHome,
  providerJob,
  rate,
  requestDetail,
  signIn
};
