import { listWaypoints } from "@/components/request/waypoints";

const EARTH_RADIUS_KM = 6371;
const MINUTES_PER_HOUR = 60;

/** Returns the haversine distance between two positions. */
function calculateDistanceKm(from, to) {
  const [fromLat, fromLng, toLat, toLng] = [from.lat, from.lng, to.lat, to.lng].map(
    (degrees) => (degrees * Math.PI) / 180
  );
  const haversine =
    Math.sin((toLat - fromLat) / 2) ** 2 +
    Math.cos(fromLat) * Math.cos(toLat) * Math.sin((toLng - fromLng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

export function hasJobStarted(job) {
  return job.status === "started" || job.status === "picked_up";
}

/** Returns the destinations of the job's current phase: the pickup, or the stops and drop-off. */
export function listDestinations(job) {
  const [pickup, ...laterWaypoints] = listWaypoints(job.request);
  return hasJobStarted(job) ? laterWaypoints : [pickup];
}

/** Estimates the minutes from `position` to the pickup or, in a started job, to the drop-off. */
export function estimateMinutesLeft(job, position, averageSpeedKmh) {
  const destinations = listDestinations(job);
  const nextIndex = findCurrentLegIndex([job.request.pickup, ...destinations], position);
  const distanceKm = calculatePathLengthKm([position, ...destinations.slice(nextIndex)]);
  return Math.max(1, Math.ceil((distanceKm / averageSpeedKmh) * MINUTES_PER_HOUR));
}

/** Reached stops are not recorded, so this picks the leg that `position` lengthens the least. */
function findCurrentLegIndex(path, position) {
  const detoursKm = path.slice(1).map((end, index) => {
    const start = path[index];
    return calculatePathLengthKm([start, position, end]) - calculateDistanceKm(start, end);
  });
  return detoursKm.indexOf(Math.min(...detoursKm));
}

function calculatePathLengthKm(path) {
  return path.slice(1).reduce((sum, end, index) => sum + calculateDistanceKm(path[index], end), 0);
}
