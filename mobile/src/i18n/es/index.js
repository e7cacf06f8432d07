import chat from "./chat.json";
import common from "./common.json";
import earnings from "./earnings.json";
import emergency from "./emergency.json";
import errors from "./errors.json";
import history from "./history.json";
import home from "./home.json";
import job from "./job.json";
import newRequest from "./new-request.json";
import notifications from "./notifications.json";
import offers from "./offers.json";
import onboarding from "./onboarding.json";
import permissions from "./permissions.json";
import profile from "./profile.json";
import providerHome from "./provider-home.json";
import providerJob from "./provider-job.json";
import rate from "./rate.json";
import requestDetail from "./request-detail.json";
import savedAddresses from "./saved-addresses.json";
import shipment from "./shipment.json";
import signIn from "./sign-in.json";
import trust from "./trust.json";

export const es = {
  chat,
  common,
  earnings,
  emergency,
  errors,
  history,
  home,
  job,
  newRequest,
  notifications,
  offers,
  onboarding,
  permissions,
  profile,
  providerHome,
  providerJob,
  rate,
  requestDetail,
  savedAddresses,
  shipment,
  signIn,
  trust
};
