import { fireEvent, render, screen } from "@testing-library/react-native";

import { map } from "@/device/map-view";
import { ELLAURI_350, TEATRO_SOLIS } from "@test/factories";
import { advanceClock } from "@test/interactions";

const mockCamera = { fitToCoordinates: jest.fn(), animateCamera: jest.fn() };

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");

  function GoogleMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockCamera);
    return <View testID="google-map" {...props} />;
  }

  return {
    __esModule: true,
    default: GoogleMapView,
    Marker: (props) => <View testID={props.identifier} {...props} />,
    Polyline: (props) => <View testID="route-line" {...props} />
  };
});

const STOP = { lat: -34.9044, lng: -56.1882 };

function convertToCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function MapView(props) {
  return <map.MapView center={TEATRO_SOLIS} padding={{ top: 60, bottom: 200 }} {...props} />;
}

function emitMapEvent(name, payload) {
  fireEvent(screen.getByTestId("google-map"), name, payload);
}

function renderReadyMap(element) {
  render(element);
  emitMapEvent("mapReady");
}

beforeEach(() => void jest.useFakeTimers());

it("draws the route through its stops", () => {
  render(<MapView pickup={TEATRO_SOLIS} stops={[STOP]} dropoff={ELLAURI_350} />);

  expect(screen.getByTestId("route-line")).toHaveProp(
    "coordinates",
    [TEATRO_SOLIS, STOP, ELLAURI_350].map(convertToCoordinate)
  );
});

describe("the camera", () => {
  it("does not move before the map is ready", () => {
    render(<MapView />);

    expect(mockCamera.animateCamera).not.toHaveBeenCalled();
  });

  it("frames the route", () => {
    renderReadyMap(<MapView pickup={TEATRO_SOLIS} dropoff={ELLAURI_350} />);

    expect(mockCamera.fitToCoordinates.mock.lastCall[0]).toEqual(
      [TEATRO_SOLIS, ELLAURI_350].map(convertToCoordinate)
    );
  });

  it("ignores a new object with the same coordinates", () => {
    renderReadyMap(<MapView />);

    screen.rerender(<MapView center={{ ...TEATRO_SOLIS }} />);

    expect(mockCamera.animateCamera).toHaveBeenCalledTimes(1);
  });

  it("frames again when the padding changes", () => {
    renderReadyMap(<MapView />);

    screen.rerender(<MapView padding={{ top: 60, bottom: 400 }} />);

    expect(mockCamera.animateCamera).toHaveBeenCalledTimes(2);
  });

  it("keeps the user's pan when the padding changes", () => {
    renderReadyMap(<MapView />);
    emitMapEvent("panDrag");

    screen.rerender(<MapView padding={{ top: 60, bottom: 400 }} />);

    expect(mockCamera.animateCamera).toHaveBeenCalledTimes(1);
  });

  it("overrides the user's pan when cameraKey changes", () => {
    renderReadyMap(<MapView cameraKey={1} />);
    emitMapEvent("panDrag");

    screen.rerender(<MapView cameraKey={2} />);

    expect(mockCamera.animateCamera).toHaveBeenCalledTimes(2);
  });

  it("reports its centre when it stops", () => {
    const onCenterChange = jest.fn();
    renderReadyMap(<MapView onCenterChange={onCenterChange} />);

    emitMapEvent("regionChangeComplete", convertToCoordinate(STOP));

    expect(onCenterChange).toHaveBeenCalledWith(STOP);
  });
});

describe("the tile placeholder", () => {
  it("appears when no tiles load within 10 s", async () => {
    renderReadyMap(<MapView />);

    await advanceClock(10);

    expect(screen.getByText(/map isn't loading/)).toBeOnTheScreen();
  });

  it("disappears when the tiles load late", async () => {
    renderReadyMap(<MapView />);
    await advanceClock(10);

    emitMapEvent("mapLoaded");

    expect(screen.queryByText(/map isn't loading/)).toBeNull();
  });
});

it.each([
  [0.5, 0.5],
  [2, 1]
])("after %d s, has moved the provider marker %d of the way", async (seconds, expectedFraction) => {
  render(<map.ProviderMarker vehicleKind="car" position={{ lat: 0, lng: 0 }} />);
  screen.rerender(<map.ProviderMarker vehicleKind="car" position={{ lat: 1, lng: 0 }} />);

  await advanceClock(seconds);

  expect(screen.getByTestId("car").props.coordinate.latitude).toBeCloseTo(expectedFraction, 1);
});
